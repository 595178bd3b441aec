import { SIGNATURE_LENGTH, type FileContents } from '@domain/csv/file-text'
import { MINUTE } from '@domain/time'
import type { PickedFile } from './picked-file'

async function readPicked(file: File): Promise<FileContents> {
  const bytes = new Uint8Array(await file.arrayBuffer())
  return {
    signature: String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)),
    decode: () => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  }
}

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  // Safari reports no choice for an input that is outside the page.
  document.body.append(input)
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      resolve(file ? { name: file.name, size: file.size, read: () => readPicked(file) } : null)
    }
    input.click()
  })
}

export async function saveCsv(fileName: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  setTimeout(() => URL.revokeObjectURL(href), MINUTE)
  return true
}
