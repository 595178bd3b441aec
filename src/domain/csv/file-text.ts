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

const SAVE_AS_TEXT =
  'Copy the list into a spreadsheet, save it as "CSV UTF-8", and import that file.'

/* eslint-disable no-control-regex -- these match bytes */
const OTHER_FORMATS: [start: RegExp, cause: string, cure: string][] = [
  [
    /^PK\x03\x04/,
    'This is a spreadsheet or zip file (such as .xlsx, .ods or .numbers), not a CSV.',
    SAVE_AS_CSV,
  ],
  [/^\xd0\xcf\x11\xe0/, 'This is an Excel or Word file (.xls or .doc), not a CSV.', SAVE_AS_CSV],
  [/^<\?xml/i, 'This is an XML file, not a CSV.', SAVE_AS_CSV],
  [/^<(html|!DOCTYP)/i, 'This is a web page, not a CSV.', SAVE_AS_TEXT],
  [/^\{\\rtf/, 'This is a rich text document, not a CSV.', SAVE_AS_TEXT],
  [/^%PDF-/, 'This is a PDF, not a CSV.', 'Export the list as CSV from the program that made it.'],
  [
    /^(\0[^]{3}ftyp|\x1aE\xdf\xa3|\xff\xd8\xff|\x89PNG|ID3[\x02-\x04])/,
    'This is a video, picture or sound file, not a CSV.',
    'Choose the file that lists your songs.',
  ],
]
/* eslint-enable no-control-regex */

const notUtf8 = (): FileProblem =>
  new FileProblem('not_utf8', `This file is not UTF-8 text. ${SAVE_AS_CSV}`)

export const emptyFile = (): FileProblem =>
  new FileProblem(
    'empty_file',
    'This file is empty: it has no songs. Check that you saved the sheet that lists them.',
  )

export const SIGNATURE_LENGTH = 8

export interface FileContents {
  /** The first bytes, one character each. */
  signature: string
  /** Reads it all as UTF-8, without a byte order mark. A TypeError or URIError means it is not. */
  decode(): string | Promise<string>
}

/** A file whose first bytes give it away is refused without being read. */
export async function textOfFile({ signature, decode }: FileContents): Promise<string> {
  for (const [start, cause, cure] of OTHER_FORMATS) {
    if (start.test(signature)) {
      throw new FileProblem('not_csv', `${cause} ${cure}`)
    }
  }
  // UTF-16 without accents would pass for UTF-8, but for its zero bytes.
  if (signature.includes('\0')) throw notUtf8()
  try {
    return await decode()
  } catch (error) {
    throw ['TypeError', 'URIError'].includes((error as Error).name) ? notUtf8() : error
  }
}
