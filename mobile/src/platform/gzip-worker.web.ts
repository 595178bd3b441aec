// Answers a text with its gzip. What it throws reaches the page as the worker's error.
self.onmessage = ({ data }: MessageEvent<string>) => {
  const gzipped = new Blob([data]).stream().pipeThrough(new CompressionStream('gzip'))
  new Response(gzipped).blob().then(blob => self.postMessage(blob), reportError)
}
