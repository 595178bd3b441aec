import { SIGNATURE_LENGTH, textOfFile } from '@domain/csv/file-text'
import { MINUTE } from '@domain/time'
import type { PickedFile } from './picked-file'

async function readPicked(file: File): Promise<string> {
  const firstBytes = new Uint8Array(await file.slice(0, SIGNATURE_LENGTH).arrayBuffer())
  return textOfFile({
    signature: String.fromCharCode(...firstBytes),
    decode: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
  })
}

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  // Safari reports no choice for an input that is outside the page.
  document.body.append(input)
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      resolve(file ? { name: file.name, size: file.size, readText: () => readPicked(file) } : null)
    }
    input.click()
  })
}

export async function saveText(fileName: string, text: string, mimeType: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  setTimeout(() => URL.revokeObjectURL(href), MINUTE)
  return true
}

export const saveCsv = (fileName: string, text: string): Promise<boolean> =>
  saveText(fileName, text, 'text/csv')
