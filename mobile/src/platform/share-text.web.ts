/** Many desktop browsers have no share sheet, and plain HTTP has no clipboard either. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error
    })
    return 'offered'
  }
  if (!navigator.clipboard)
    throw new Error('This browser cannot share. Select the text and copy it.')
  await navigator.clipboard.writeText(text)
  return 'copied'
}
