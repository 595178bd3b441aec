/** A file that cannot be imported at all. Its message gives the cause and the cure. */
export class FileProblem extends Error {
  constructor(
    readonly code: 'not_csv' | 'not_utf8' | 'empty_file' | 'unclear_columns' | 'too_many_rows',
    message: string,
  ) {
    super(message)
  }
}

const SAVE_AS_CSV = 'Open it in your spreadsheet, save it as "CSV UTF-8", and import that file.'

const OTHER_FORMATS = [
  {
    start: 'PK\x03\x04',
    message: `This is a spreadsheet or zip file (such as .xlsx, .ods or .numbers), not a CSV. ${SAVE_AS_CSV}`,
  },
  {
    start: '\xd0\xcf\x11\xe0',
    message: `This is an Excel or Word file (.xls or .doc), not a CSV. ${SAVE_AS_CSV}`,
  },
  {
    start: '%PDF-',
    message: 'This is a PDF, not a CSV. Export the list as CSV from the program that made it.',
  },
]

const notUtf8 = (): FileProblem =>
  new FileProblem('not_utf8', `This file is not UTF-8 text. ${SAVE_AS_CSV}`)

export const emptyFile = (): FileProblem =>
  new FileProblem(
    'empty_file',
    'This file is empty: it has no songs. Check that you saved the sheet that lists them.',
  )

/** `decode` is the platform's strict UTF-8 decoder, which drops a byte order mark. */
export function textOfFile(bytes: Uint8Array, decode: (bytes: Uint8Array) => string): string {
  const start = String.fromCharCode(...bytes.subarray(0, 8))
  const format = OTHER_FORMATS.find(candidate => start.startsWith(candidate.start))
  if (format) throw new FileProblem('not_csv', format.message)
  // UTF-16 without accents would pass for UTF-8, but for its zero bytes.
  if (start.includes('\0')) throw notUtf8()
  try {
    return decode(bytes)
  } catch {
    throw notUtf8()
  }
}
