import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import { textOfFile } from '@domain/csv/file-text'
import { pickFile, saveCsv } from '../src/platform/files'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app cache',
  readFile: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}))

const CANCELLED = { code: 'OPERATION_CANCELED' }

async function textOfPicked(bytes) {
  pick.mockResolvedValue([{ uri: 'content://files/7', name: 'book.csv', size: bytes.length }])
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/import.csv' },
  ])
  readFile.mockResolvedValue(bytes.toString('base64'))
  return textOfFile(await (await pickFile()).read())
}

test('a picked file is read as strict UTF-8, and its copy is removed', async () => {
  expect(await textOfPicked(Buffer.from('\ufeffZoë,100% 歌 😀+'))).toBe('Zoë,100% 歌 😀+')
  expect(unlink).toHaveBeenCalledWith('file:///app cache/import.csv')
  await expect(textOfPicked(Buffer.from('Zoë,Song', 'latin1'))).rejects.toThrow('not UTF-8')
  await expect(textOfPicked(Buffer.from('PK\x03\x04'))).rejects.toThrow('spreadsheet')
})

test('backing out of picking or saving is no error', async () => {
  pick.mockRejectedValue(CANCELLED)
  saveDocuments.mockRejectedValue(CANCELLED)
  expect(await pickFile()).toBeNull()
  expect(await saveCsv('songbook.csv', 'text')).toBe(false)
})

test('a saved file is handed to the system by its URI, and a failure is shown', async () => {
  const text = '\ufeffZoë,100% 歌 😀+, cut \ud83d'
  saveDocuments.mockResolvedValue([{ error: null }])
  expect(await saveCsv('songbook.csv', text)).toBe(true)
  expect(writeFile).toHaveBeenLastCalledWith(
    '/app cache/songbook.csv',
    Buffer.from(text).toString('base64'),
    'base64',
  )
  expect(saveDocuments).toHaveBeenLastCalledWith(
    expect.objectContaining({ sourceUris: ['file:///app%20cache/songbook.csv'] }),
  )
  saveDocuments.mockResolvedValue([{ error: 'The disk is full.' }])
  await expect(saveCsv('songbook.csv', 'text')).rejects.toThrow('The disk is full.')
})
