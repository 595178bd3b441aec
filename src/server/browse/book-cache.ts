import fastq from 'fastq'
import { LRUCache } from 'lru-cache'
import { editionOf } from './edits'
import type { StoredBook } from './read-book'

interface Options<Copy> {
  maxSize: number
  sizeOf(copy: Copy): number
  /** Gives null if only a new copy will do. */
  catchUp(copy: Copy, book: StoredBook): Promise<Copy | null>
  make(book: StoredBook): Promise<Copy>
}

const LARGE_BOOK = 30_000

/** One copy is made at a time, which bounds memory. Small books do not wait behind large ones. */
const [smallBooks, largeBooks] = [0, 1].map(() =>
  fastq.promise((work: () => Promise<unknown>) => work(), 1),
)

/** Something made from each of the books in recent use, checked against the database on every use. */
export class BookCache<Copy> {
  private readonly kept: LRUCache<string, { version: number; edition: string; copy: Copy }>
  private readonly underWay = new Map<string, Promise<unknown>>()

  constructor(private readonly options: Options<Copy>) {
    this.kept = new LRUCache({
      maxSize: options.maxSize,
      sizeCalculation: ({ copy }) => Math.min(options.maxSize, options.sizeOf(copy)),
    })
  }

  /** At least as new as `book`. */
  async get(book: StoredBook): Promise<Copy> {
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

  private async refresh(book: StoredBook): Promise<Copy> {
    const copy = (await this.catchUp(book)) ?? (await this.make(book))
    this.kept.set(book.id, { version: book.version, edition: editionOf(book), copy })
    return copy
  }

  private async catchUp(book: StoredBook): Promise<Copy | null> {
    const stale = this.kept.peek(book.id)
    return stale ? this.options.catchUp(stale.copy, book) : null
  }

  private make(book: StoredBook): Promise<Copy> {
    this.kept.delete(book.id)
    const lane = book.songCount > LARGE_BOOK ? largeBooks : smallBooks
    return lane.push(() => this.options.make(book)) as Promise<Copy>
  }
}
