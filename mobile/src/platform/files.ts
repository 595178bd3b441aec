import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs'
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker'
import { SIGNATURE_LENGTH, textOfFile } from '@domain/csv/file-text'
import { readFirstBytes, readText, writeText } from './file-bytes'
import type { PickedFile } from './picked-file'
import { withSystemSheet } from './system-sheet'

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
  throw error
}

async function readPicked(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') throw new Error(`That file could not be read. ${copy.copyError}`)
  const path = decodeURIComponent(copy.localUri)
  try {
    return await textOfFile({
      signature: await readFirstBytes(path, SIGNATURE_LENGTH),
      decode: async () => (await readText(path)).replace(/^\ufeff/, ''),
    })
  } finally {
    await unlink(path)
  }
}

/** Null if the user backs out. Any type may be picked, since phones label a CSV in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const [file] = (await withSystemSheet(() => pick()).catch(nullIfCancelled)) ?? []
  if (!file) return null
  return {
    name: file.name ?? 'Your file',
    size: file.size ?? 0,
    readText: () => readPicked(file.uri),
  }
}

/** Lets the user choose where it goes. False if they back out. */
export async function saveText(fileName: string, text: string, mimeType: string): Promise<boolean> {
  const draft = `${CachesDirectoryPath}/${fileName}`
  await writeText(draft, text)
  const [saved] =
    (await withSystemSheet(() =>
      saveDocuments({
        sourceUris: [encodeURI(`file://${draft}`)],
        fileName,
        mimeType,
        copy: true,
      }),
    )
      .catch(nullIfCancelled)
      .finally(() => unlink(draft))) ?? []
  if (saved?.error) throw new Error(`The file could not be saved. ${saved.error}`)
  return saved !== undefined
}

export const saveCsv = (fileName: string, text: string): Promise<boolean> =>
  saveText(fileName, text, 'text/csv')
