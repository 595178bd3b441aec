// A book's different words while it is indexed. They are kept as character codes in typed arrays,
// since making and looking up a string for each of a million words was most of the work.
import { inChunks, NUMBER_STEPS, TEXT_STEPS, type Job } from '../job'
import type { TextList } from './text-list'
import { MAX_WORD_LENGTH } from './words'

function doubled<Values extends Int32Array | Uint16Array>(values: Values): Values {
  const larger = new (values.constructor as new (length: number) => Values)(2 * values.length)
  larger.set(values)
  return larger
}

export class WordTable {
  size = 0
  /** Every word, each followed by a 0. */
  private codes = new Uint16Array(256)
  /** By id: where the word starts in `codes`. The next word's start is there already. */
  private starts = new Int32Array(32)
  private hashes = new Int32Array(32)
  /** By hash: one more than a word's id, or 0. At most half are taken. */
  private slots = new Int32Array(64)
  /** So that no book can be written to make its words collide. */
  private readonly seed = (Math.random() * 2 ** 30) | 0

  /** The id of the word from `from` up to `to` in `letters`. Ids count up from 0. */
  idOf(letters: Uint16Array, from: number, to: number): number {
    const length = to - from < MAX_WORD_LENGTH ? to - from : MAX_WORD_LENGTH
    // Jenkins's one-at-a-time hash.
    let hash = this.seed
    for (let at = from, end = from + length; at < end; at++) {
      hash = (hash + letters[at]) | 0
      hash = (hash + (hash << 10)) | 0
      hash ^= hash >>> 6
    }
    hash = (hash + (hash << 3)) | 0
    hash ^= hash >>> 11

    const { slots, hashes, starts, codes } = this
    const mask = slots.length - 1
    let slot = hash & mask
    for (; slots[slot] !== 0; slot = (slot + 1) & mask) {
      const id = slots[slot] - 1
      if (hashes[id] !== hash) continue
      const start = starts[id]
      let same = 0
      while (same < length && codes[start + same] === letters[from + same]) same++
      if (same === length && codes[start + length] === 0) return id
    }

    const id = this.size++
    const start = starts[id]
    for (let at = 0; at < length; at++) codes[start + at] = letters[from + at]
    starts[id + 1] = start + length + 1
    hashes[id] = hash
    slots[slot] = id + 1
    if (starts[id + 1] + MAX_WORD_LENGTH >= codes.length) this.codes = doubled(codes)
    if (this.size + 1 === starts.length) this.grow()
    return id
  }

  private grow(): void {
    this.starts = doubled(this.starts)
    const hashes = (this.hashes = doubled(this.hashes))
    const slots = (this.slots = new Int32Array(2 * hashes.length))
    const [mask, { size }] = [slots.length - 1, this]
    for (let id = 0; id < size; id++) {
      let slot = hashes[id] & mask
      while (slots[slot] !== 0) slot = (slot + 1) & mask
      slots[slot] = id + 1
    }
  }

  /** The words in the order of their character codes, and their ids in that order. */
  *sorted(): Job<{ order: Int32Array; words: TextList }> {
    const { codes, starts, size } = this
    const order = yield* sortWords(codes, starts, size)
    const ends = new Int32Array(size)
    const pieces: string[] = []
    let end = 0
    yield* inChunks(size, TEXT_STEPS, (from, to) => {
      const piece: number[] = []
      let filled = 0
      for (let rank = from; rank < to; rank++) {
        for (let at = starts[order[rank]]; codes[at] !== 0; at++) piece[filled++] = codes[at]
        ends[rank] = end + filled
      }
      end += filled
      pieces.push(String.fromCharCode.apply(null, piece))
    })
    return { order, words: { text: pieces.join(''), ends } }
  }
}

/** Bentley and Sedgewick's multikey quicksort, which compares one character at a time. */
function* sortWords(codes: Uint16Array, starts: Int32Array, size: number): Job<Int32Array> {
  const order = new Int32Array(size)
  for (let id = 0; id < size; id++) order[id] = id
  /** In threes: a stretch of `order`, and how many characters its words are known to share. */
  const unsorted = size > 1 ? [0, size, 0] : []

  /** Into the words below, at and above one word's next character. Gives how many it moved. */
  function splitNext(): number {
    const depth = unsorted.pop()!
    const to = unsorted.pop()!
    const from = unsorted.pop()!
    const pivot = codes[starts[order[from + ((Math.random() * (to - from)) | 0)]] + depth]
    let below = from
    let above = to
    for (let at = from; at < above;) {
      const id = order[at]
      const code = codes[starts[id] + depth]
      if (code === pivot) at++
      else if (code < pivot) {
        order[at++] = order[below]
        order[below++] = id
      } else {
        order[at] = order[--above]
        order[above] = id
      }
    }
    if (below - from > 1) unsorted.push(from, below, depth)
    if (above - below > 1) unsorted.push(below, above, depth + 1)
    if (to - above > 1) unsorted.push(above, to, depth)
    return to - from
  }

  while (unsorted.length > 0) {
    for (let moved = 0; moved < NUMBER_STEPS && unsorted.length > 0;) moved += splitNext()
    yield
  }
  return order
}
