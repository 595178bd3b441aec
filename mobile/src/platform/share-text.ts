import { Share } from 'react-native'
import { withSystemSheet } from './system-sheet'

export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await withSystemSheet(() => Share.share({ message }))
  return 'offered'
}
