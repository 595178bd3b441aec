/** Text as it is sent in a call, with the headers that say how. */
export interface TextBody {
  data: string | Blob
  headers?: Record<string, string>
}

export const GZIP_HEADERS = { 'Content-Encoding': 'gzip' }
