import fastq from 'fastq'
import { LRUCache } from 'lru-cache'
import { KB, MB } from '@domain/sizes'
import { Refusal } from '../http/refusal'
import { editionOf } from './edits'
import type { StoredBook } from './read-book'

interface Options<Copy> {
  maxBytes: number
  bytesOf(copy: Copy): number
  /** Gives null if only a new copy will do. */
  catchUp(copy: Copy, book: StoredBook): Promise<Copy | null>
  make(book: StoredBook): Promise<Copy>
}

const LARGE_BOOK = 1.5 * MB
/** What any entry takes, however small its book. */
const ENTRY_BYTES = 8 * KB

/** One copy is made at a time, which bounds memory. Small books do not wait behind large ones. */
const [smallBooks, largeBooks] = [0, 1].map(() =>
  fastq.promise((work: () => Promise<unknown>) => work(), 1),
)

/** Something made from each of the books in recent use, checked against the database on every use. */
export class BookCache<Copy> {
  private readonly kept: LRUCache<
    string,
    { version: number; edition: string; copy: Copy | Refusal }
  >
  private readonly underWay = new Map<string, Promise<unknown>>()

  constructor(private readonly options: Options<Copy>) {
    const { maxBytes, bytesOf } = options
    this.kept = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: ({ copy }) =>
        Math.min(maxBytes, ENTRY_BYTES + (copy instanceof Refusal ? 0 : bytesOf(copy))),
    })
  }

  /** At least as new as `book`. */
  async get(book: StoredBook): Promise<Copy> {
    const copy = await this.find(book)
    if (copy instanceof Refusal) throw copy
    return copy
  }

  private async find(book: StoredBook): Promise<Copy | Refusal> {
    const edition = editionOf(book)
    for (let waited = false; ; waited = true) {
      const entry = this.kept.get(book.id)
      if (entry?.edition === edition) return entry.copy
      if (entry && waited && entry.version > book.version) return entry.copy
      const other = this.underWay.get(book.id)
      if (!other) break
      await other
    }
    const refreshing = this.refresh(book).finally(() => this.underWay.delete(book.id))
    this.underWay.set(book.id, refreshing)
    return refreshing
  }

  private async refresh(book: StoredBook): Promise<Copy | Refusal> {
    const copy = (await this.catchUp(book)) ?? (await this.make(book))
    this.kept.set(book.id, { version: book.version, edition: editionOf(book), copy })
    return copy
  }

  private async catchUp(book: StoredBook): Promise<Copy | null> {
    const stale = this.kept.peek(book.id)?.copy
    return stale && !(stale instanceof Refusal) ? this.options.catchUp(stale, book) : null
  }

  /** A refusal is kept as a copy is, so that asking again costs nothing. */
  private async make(book: StoredBook): Promise<Copy | Refusal> {
    this.kept.delete(book.id)
    const lane = book.textBytes > LARGE_BOOK ? largeBooks : smallBooks
    try {
      return (await lane.push(() => this.options.make(book))) as Copy
    } catch (error) {
      if (error instanceof Refusal) return error
      throw error
    }
  }
}
