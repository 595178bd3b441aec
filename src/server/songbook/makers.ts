// The host's order of makers is written into each song, so that `code` is always the one to cue.
import { codesFrom, versionsOf } from '@domain/song-versions'
import type { Command, Context } from '../db/context'
import { userTopic } from '../live/topics'
import { restBetweenPieces } from './changes'
import { setDetails } from './song-rows'
import { lockBook, makersOf, saveBook, sizeOf } from './songbooks'

const NUMBERS_A_PIECE = 2500

/** Answers false once it has passed the book's last song. */
async function reorderPiece(command: Command, ownerId: string, after: number): Promise<boolean> {
  const book = await lockBook(command, ownerId)
  const makers = makersOf(book)
  const songs = await command.db
    .selectFrom('songs')
    .selectAll()
    .where('songbookId', '=', book.id)
    .where('number', '>', after)
    .where('number', '<=', after + NUMBERS_A_PIECE)
    .where('otherCodes', 'is not', null)
    .execute()
  const edited = songs
    .map(before => ({ before, after: { ...before, ...codesFrom(versionsOf(before), makers) } }))
    .filter(song => song.after.otherCodes !== song.before.otherCodes)
  if (edited.length > 0) {
    await setDetails(
      command.db,
      book.id,
      edited.map(song => song.after),
    )
    await saveBook(command, book, sizeOf({ edited }))
  }
  return after + NUMBERS_A_PIECE < book.lastSongNumber
}

/** In pieces, so that a large book holds nobody up. If it is cut short, saving again finishes it. */
export async function orderMakers(
  context: Context,
  ownerId: string,
  makers: string[],
): Promise<void> {
  await context.command(async command => {
    const book = await lockBook(command, ownerId)
    await command.db
      .updateTable('songbooks')
      .set({ makers: makers.join(',') || null })
      .where('id', '=', book.id)
      .execute()
    command.tell(userTopic(ownerId), { type: 'songbook' })
  })
  for (let after = 0, isLeft = true; isLeft; after += NUMBERS_A_PIECE) {
    await restBetweenPieces()
    isLeft = await context.command(command => reorderPiece(command, ownerId, after))
  }
}
