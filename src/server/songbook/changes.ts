// Large changes to a book. While a command runs nobody else can write, so it is left only the writing.
import { setTimeout as sleep } from 'node:timers/promises'
import { yieldToOthers } from '../common/background'
import { readerOf, type Command, type Context, type Reader } from '../db/context'
import { lockBook, readOwnBook } from './songbooks'
import type { SongbookRow } from './tables'

/** Long enough for the calls that waited to be read, so that they are served before the next piece. */
const REST_MS = 2

export interface Reading extends Reader {
  book: SongbookRow
  /** Lets other calls in, unless this is inside a command. */
  pause(): Promise<void>
}

/** It may be run again, like any command. `book` is locked, and has the songs that were read. */
export type Writing<Result> = (command: Command, book: SongbookRow) => Promise<Result>

export const noPause = async (): Promise<void> => {}

/**
 * Works a change out while others are served, and then writes it in one command. If the book has
 * changed in between, it is worked out again under the lock.
 */
export async function changeBook<Result>(
  context: Context,
  ownerId: string,
  prepare: (reading: Reading) => Promise<Writing<Result>>,
): Promise<Result> {
  const read = await readOwnBook(context.db, ownerId)
  const prepared = await prepare({ ...readerOf(context), book: read, pause: yieldToOthers })
  // The calls that waited are read in one turn and committed in the next, apart from this command.
  await yieldToOthers()
  await yieldToOthers()
  return context.command(async command => {
    const book = await lockBook(command, ownerId)
    const isAsRead = book.version === read.version && book.makers === read.makers
    const write = isAsRead ? prepared : await prepare({ ...command, book, pause: noPause })
    return write(command, book)
  })
}

export const restBetweenPieces = (): Promise<void> => sleep(REST_MS)

/** Calls `nextPiece` until it answers that nothing is left. */
export async function inPieces(nextPiece: () => Promise<boolean>): Promise<void> {
  while (await nextPiece()) await restBetweenPieces()
}
