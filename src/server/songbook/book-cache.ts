import { LRUCache } from 'lru-cache'
import { KB } from '@domain/sizes'
import { KeyedQueue } from '../common/keyed-queue'
import { Refusal } from '../http/refusal'
import { editionOf, hidingSuffix } from './edits'
import { isLarge, type StoredBook } from './read-book'

interface Options<Value> {
  maxBytes: number
  bytesOf(value: Value): number
  /** Gives null if it must be made again. */
  catchUp(value: Value, book: StoredBook): Promise<Value | null>
  make(book: StoredBook): Promise<Value>
}

/** What any entry takes, however small its book. */
const ENTRY_BYTES = 8 * KB

const keyOf = (book: StoredBook): string => book.id + hidingSuffix(book)

/** One is made at a time, which bounds memory. Small books do not wait behind large ones. */
const making = new KeyedQueue(1)

/** Something made from each of the books in recent use, checked against the database on every use. */
export class BookCache<Value> {
  private readonly kept: LRUCache<
    string,
    { version: number; edition: string; value: Value | Refusal }
  >
  private readonly underWay = new Map<string, Promise<unknown>>()

  constructor(private readonly options: Options<Value>) {
    const { maxBytes, bytesOf } = options
    this.kept = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: ({ value }) =>
        Math.min(maxBytes, ENTRY_BYTES + (value instanceof Refusal ? 0 : bytesOf(value))),
    })
  }

  /** At least as new as `book`. */
  async get(book: StoredBook): Promise<Value> {
    const value = await this.find(book)
    if (value instanceof Refusal) throw value
    return value
  }

  private async find(book: StoredBook): Promise<Value | Refusal> {
    const edition = editionOf(book)
    for (let waited = false; ; waited = true) {
      const entry = this.kept.get(keyOf(book))
      if (entry?.edition === edition) return entry.value
      if (entry && waited && entry.version > book.version) return entry.value
      const other = this.underWay.get(keyOf(book))
      if (!other) break
      await other
    }
    const refreshing = this.refresh(book).finally(() => this.underWay.delete(keyOf(book)))
    this.underWay.set(keyOf(book), refreshing)
    return refreshing
  }

  private async refresh(book: StoredBook): Promise<Value | Refusal> {
    const value = (await this.catchUp(book)) ?? (await this.make(book))
    this.kept.set(keyOf(book), { version: book.version, edition: editionOf(book), value })
    return value
  }

  private async catchUp(book: StoredBook): Promise<Value | null> {
    const stale = this.kept.peek(keyOf(book))?.value
    return stale && !(stale instanceof Refusal) ? this.options.catchUp(stale, book) : null
  }

  /** A refusal is kept too, so that asking again costs nothing. */
  private async make(book: StoredBook): Promise<Value | Refusal> {
    this.kept.delete(keyOf(book))
    const lane = isLarge(book) ? 'large' : 'small'
    try {
      return await making.run(lane, () => this.options.make(book))
    } catch (error) {
      if (error instanceof Refusal) return error
      throw error
    }
  }
}
