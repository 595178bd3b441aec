import { GZIP_HEADERS, type TextBody } from '@app/lib/text-body'

/** On a thread of its own. The text goes as it is if that fails, as it does before Safari 16.4. */
export function compressText(text: string): Promise<TextBody> {
  const worker = new Worker(new URL('./gzip-worker.web.ts', import.meta.url))
  return new Promise<TextBody>(resolve => {
    worker.onmessage = ({ data }: MessageEvent<Blob>) => resolve({ data, headers: GZIP_HEADERS })
    worker.onerror = () => resolve({ data: text })
    worker.postMessage(text)
  }).finally(() => worker.terminate())
}
