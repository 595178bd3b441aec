import { createGunzip } from 'node:zlib'
import { negotiate } from '@fastify/accept-negotiator'
import type { FastifyReply } from 'fastify'
import { MB } from '@domain/sizes'
import type { Db } from '../db/store'
import { BookCache } from './book-cache'
import { gzipBook, gzipToBrotli } from './book-tasks'
import { editedSince, editionOf } from './edits'
import { inWorker } from './in-worker'
import { isLarge, readToPack, tooLargeToRead } from './read-book'
import { visibleSongs } from './venue-book'

interface Download {
  edition: string
  gzip: Uint8Array
  /**
   * Up to a tenth smaller, but slow to make, so nobody waits for a large book's. Browsers offer it
   * only over HTTPS, and Android's client never does.
   */
  br?: Uint8Array
}

export const createDownloads = (db: Db): BookCache<Download> =>
  new BookCache<Download>({
    maxBytes: 128 * MB,
    bytesOf: download => 2 * download.gzip.length,
    // A device asks for the edits next, so a download serves for as long as they reach back to it.
    async catchUp(download, book) {
      const edited = await editedSince(db, book, download.edition)
      if (!edited) return null
      // It must not go on carrying a song that an edit has since hidden.
      const isSafe = !book.hiding || (await visibleSongs(db, book, edited)).length === edited.length
      return isSafe ? download : null
    },
    async make(book) {
      const input = readToPack(db, book)
      const gzip = await (isLarge(book) ? inWorker('gzipBook', ...input) : gzipBook(...input))
      if (!gzip) throw tooLargeToRead()
      const br = isLarge(book) ? undefined : await gzipToBrotli(gzip)
      return { edition: editionOf(book), gzip, br }
    },
  })

let isMakingBrotli = false

/** For later readers. One is made at a time, and a book that misses its turn is asked for again. */
async function addBrotli(download: Download): Promise<void> {
  if (download.br || isMakingBrotli) return
  isMakingBrotli = true
  try {
    // A copy, since the worker takes what it is given.
    download.br = await inWorker('gzipToBrotli', new Uint8Array(download.gzip))
  } finally {
    isMakingBrotli = false
  }
}

/** Every reader shares the kept bytes, which are unzipped only as fast as they are read. */
export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  const accepted = reply.request.headers['accept-encoding'] ?? ''
  if (negotiate(accepted, ['br'])) addBrotli(download).catch(error => reply.log.error(error))
  const encoding = negotiate(accepted, download.br ? ['br', 'gzip'] : ['gzip'])
  // The app keeps its own copy.
  reply.type('application/json; charset=utf-8').header('cache-control', 'no-store')
  return encoding
    ? reply.header('content-encoding', encoding).send(download[encoding])
    : reply.send(createGunzip().end(download.gzip))
}
