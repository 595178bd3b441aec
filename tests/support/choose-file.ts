import { button } from './browser'

export async function chooseFile(page, contents, opener = 'Choose a file') {
  const choosing = page.waitForEvent('filechooser')
  await button(page, opener).click()
  await (
    await choosing
  ).setFiles({ name: 'book.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) })
}
