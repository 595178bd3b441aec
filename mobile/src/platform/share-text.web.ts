import { copyText } from './copy-text.web'

/** Many desktop browsers have no share sheet, and on plain HTTP no browser has. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error
    })
    return 'offered'
  }
  return copyText(text)
}
