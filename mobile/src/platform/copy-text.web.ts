import { Clipboard } from 'react-native'

/** Unlike `navigator.clipboard`, this works on plain HTTP. */
export async function copyText(text: string): Promise<'offered' | 'copied'> {
  const isCopied: unknown = Clipboard.setString(text)
  if (!isCopied) throw new Error('This browser cannot copy. Select the text and copy it.')
  return 'copied'
}
