import { GZIP_HEADERS, type TextBody } from '@app/lib/text-body'

/** Safari before 16.4 cannot compress, and sends the text as it is. */
export async function compressText(text: string): Promise<TextBody> {
  if (typeof CompressionStream === 'undefined') return { data: text }
  const gzipped = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))
  return { data: await new Response(gzipped).arrayBuffer(), headers: GZIP_HEADERS }
}
