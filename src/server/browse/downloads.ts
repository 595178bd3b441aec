import { promisify } from 'node:util'
import { brotliCompress, constants, gunzip, gzip } from 'node:zlib'
import { negotiate } from '@fastify/accept-negotiator'
import type { FastifyReply } from 'fastify'
import { toJsonText } from '@domain/search/json-text'
import type { Db } from '../db/store'
import { BookCache } from './book-cache'
import { editedSince } from './edits'
import { inTurns, readPack } from './read-book'

const MEGABYTE = 2 ** 20

/** Browsers offer Brotli only over HTTPS, and Android's client never does. */
interface Download {
  edition: string
  br: Buffer
  gzip: Buffer
}

function compress(text: Buffer): Promise<[Buffer, Buffer]> {
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 6,
    [constants.BROTLI_PARAM_SIZE_HINT]: text.length,
  }
  return Promise.all([promisify(brotliCompress)(text, { params }), promisify(gzip)(text)])
}

export const createDownloads = (db: Db): BookCache<Download> =>
  new BookCache<Download>({
    maxSize: 128 * MEGABYTE,
    sizeOf: download => download.br.length + download.gzip.length,
    // A device asks for the edits next, so a download serves for as long as they reach back to it.
    catchUp: async (download, book) =>
      (await editedSince(db, book, download.edition)) ? download : null,
    async make(book) {
      const pack = await readPack(db, book)
      const [br, gzipped] = await compress(Buffer.from(await inTurns(toJsonText(pack))))
      return { edition: pack.edition, br, gzip: gzipped }
    },
  })

export async function sendDownload(reply: FastifyReply, download: Download): Promise<FastifyReply> {
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['br', 'gzip'])
  // The app keeps its own copy.
  reply.type('application/json; charset=utf-8').header('cache-control', 'no-store')
  return encoding
    ? reply.header('content-encoding', encoding).send(download[encoding])
    : reply.send(await promisify(gunzip)(download.gzip))
}
