import type { Transform } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createBrotliCompress, createGunzip, createGzip } from 'node:zlib'
import { negotiate } from '@fastify/accept-negotiator'
import type { FastifyReply } from 'fastify'
import { jsonPieces } from '@domain/search/json-pieces'
import type { PackedBook } from '@domain/search/pack'
import { MB } from '@domain/sizes'
import type { Db } from '../db/store'
import { BookCache } from './book-cache'
import { editedSince } from './edits'
import { readPack } from './read-book'
import { visibleSongs } from './venue-book'

/** Browsers offer Brotli only over HTTPS, and Android's client never does. */
interface Download {
  edition: string
  br: Buffer
  gzip: Buffer
}

const TYPICAL_SONG_BYTES = 40

/** Higher qualities gain little until 10, which takes ten times as long. */
const brotliFor = (pack: PackedBook): Transform =>
  createBrotliCompress({
    params: {
      [constants.BROTLI_PARAM_QUALITY]: 6,
      [constants.BROTLI_PARAM_SIZE_HINT]: pack.titles.length * TYPICAL_SONG_BYTES,
    },
  })

const compress = (pack: PackedBook, compressor: Transform): Promise<Buffer> =>
  pipeline(jsonPieces(pack), compressor, buffer)

export const createDownloads = (db: Db): BookCache<Download> =>
  new BookCache<Download>({
    maxBytes: 128 * MB,
    bytesOf: download => download.br.length + download.gzip.length,
    // A device asks for the edits next, so a download serves for as long as they reach back to it.
    async catchUp(download, book) {
      const edited = await editedSince(db, book, download.edition)
      if (!edited) return null
      // It must not go on carrying a song that an edit has since hidden.
      const isSafe = !book.hiding || (await visibleSongs(db, book, edited)).length === edited.length
      return isSafe ? download : null
    },
    async make(book) {
      const pack = await readPack(db, book)
      const [br, gzip] = await Promise.all([
        compress(pack, brotliFor(pack)),
        compress(pack, createGzip()),
      ])
      return { edition: pack.edition, br, gzip }
    },
  })

/** Every reader shares the kept bytes, which are unzipped only as fast as they are read. */
export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['br', 'gzip'])
  // The app keeps its own copy.
  reply.type('application/json; charset=utf-8').header('cache-control', 'no-store')
  return encoding
    ? reply.header('content-encoding', encoding).send(download[encoding])
    : reply.send(createGunzip().end(download.gzip))
}
