import { read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import { MB } from '@domain/sizes'
import { pickFile, saveCsv } from '@app/platform/files'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app cache',
  read: jest.fn(),
  stat: jest.fn(),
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
  stat.mockResolvedValue({ size: bytes.length })
  read.mockReset().mockImplementation(async (_path, length, start) => {
    if (start >= bytes.length) throw new Error('Android cannot read from the end of a file.')
    return bytes.toString('base64', start, start + length)
  })
  return (await pickFile()).readText()
}

const lengthsRead = () => read.mock.calls.map(([, length]) => length)

test('a video is refused by its first bytes, and any other binary file by its first part', async () => {
  const file = Buffer.alloc(5 * MB, 0xf9)
  await expect(textOfPicked(file)).rejects.toThrow('not UTF-8')
  expect(lengthsRead()).toEqual([8, MB])

  file.write('\0\0\0\x18ftypmp42', 'latin1')
  await expect(textOfPicked(file)).rejects.toThrow('This is a video')
  expect(lengthsRead()).toEqual([8])
})

test.each([0, 1, 2, 3, 4])(
  'a character %i bytes before the end of a part stays whole',
  async gap => {
    const text = `${'a'.repeat(MB - gap)}😀歌ë`
    expect((await textOfPicked(Buffer.from(text))) === text).toBe(true)
    expect(Math.max(...lengthsRead())).toBe(MB)
  },
)

test('an empty file is empty text, and one that is cut within a character is refused', async () => {
  expect(await textOfPicked(Buffer.alloc(0))).toBe('')
  await expect(textOfPicked(Buffer.from('Song 歌').subarray(0, -1))).rejects.toThrow('not UTF-8')
})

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
