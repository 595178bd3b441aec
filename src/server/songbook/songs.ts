import { randomUUID } from 'node:crypto'
import { duplicateKeyOf, type SongFields } from '@domain/song'
import type { SongDeletion } from '@domain/song-import'
import { tagsOf, tagText } from '@domain/song-tags'
import { codesFrom, MAX_VERSIONS, versionsOf, withFirstCode } from '@domain/song-versions'
import type { Command, Context } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import { changeBook } from './changes'
import { logEdit } from './edits'
import { eraseForgotten } from './erase'
import { saveFingerprints } from './fingerprints'
import { keepFormerNames } from './former-names'
import {
  deleteByNumber,
  findAlike,
  findMany,
  insertSongs,
  withFingerprint,
  type FingerprintedSong,
} from './song-rows'
import {
  checkRoom,
  findSong,
  lockBook,
  makersOf,
  saveBook,
  sizeOf,
  songNumberIn,
} from './songbooks'
import type { SongbookRow, SongDetails, SongRow } from './tables'
import { logChange, logEntryOf } from './undo-log'

/** Refuses a song that another in its book already is. */
async function checkUnique({ db }: Command, song: SongRow): Promise<FingerprintedSong> {
  const fingerprinted = withFingerprint(song)
  const alike = await findAlike(db, song.songbookId, [fingerprinted])
  const twin = alike.get(duplicateKeyOf(song))
  if (twin && twin.number !== song.number) {
    throw conflict('duplicate_song', `${twin.title} by ${twin.artist} is already in your songbook.`)
  }
  return fingerprinted
}

async function requireSong({ db }: Command, ownerId: string, songId: string): Promise<SongRow> {
  const song = await findSong(db, ownerId, songId)
  if (!song) throw notFound('song')
  return song
}

/** Refuses more versions than a song can have. */
export function checkVersions(song: SongDetails & { artist: string; title: string }): void {
  if (!song.otherCodes || versionsOf(song).length <= MAX_VERSIONS) return
  throw conflict(
    'too_many_versions',
    `${song.title} by ${song.artist} would have over ${MAX_VERSIONS} versions, which is the most that a song can have.`,
  )
}

/** What is left out of `fields` stays as `before` has it. */
function detailsWith(
  book: SongbookRow,
  before: SongDetails,
  fields: Partial<SongFields>,
): SongDetails {
  const { code, versions } = fields
  const given = code === undefined ? versionsOf(before) : withFirstCode(before, code)
  return {
    ...codesFrom(versions ? [code ?? null, ...versions] : given, makersOf(book)),
    tags: tagText({ ...tagsOf(before), ...fields }),
  }
}

export async function addSong(
  command: Command,
  ownerId: string,
  fields: SongFields,
): Promise<SongRow> {
  const book = await lockBook(command, ownerId)
  const song = {
    songbookId: book.id,
    number: book.lastSongNumber + 1,
    artist: fields.artist,
    title: fields.title,
    ...detailsWith(book, { code: null, otherCodes: null, tags: null }, fields),
    addedAt: command.now,
  }
  checkVersions(song)
  const fingerprinted = await checkUnique(command, song)
  const size = sizeOf({ added: [song] })
  checkRoom(book, size)
  await insertSongs(command.db, book.id, [fingerprinted])
  await saveBook(command, book, size)
  await logEdit(command, book, song.number)
  return song
}

export async function changeSong(
  command: Command,
  ownerId: string,
  songId: string,
  change: Partial<SongFields>,
): Promise<SongRow> {
  const book = await lockBook(command, ownerId)
  const before = await requireSong(command, ownerId, songId)
  const { artist = before.artist, title = before.title } = change
  const fields = { artist, title, ...detailsWith(book, before, change) }
  const song = { ...before, ...fields }
  checkVersions(song)
  const edited = [{ before, after: fields }]
  const size = sizeOf({ edited })
  checkRoom(book, size)
  await saveFingerprints(command.db, book.id, [await checkUnique(command, song)])
  await command.db
    .updateTable('songs')
    .set(fields)
    .where('songbookId', '=', book.id)
    .where('number', '=', song.number)
    .execute()
  await keepFormerNames(command.db, book, edited)
  await saveBook(command, book, size)
  await logEdit(command, book, song.number)
  return song
}

export async function deleteSong(
  command: Command,
  ownerId: string,
  songId: string,
): Promise<SongRow> {
  const book = await lockBook(command, ownerId)
  const song = await requireSong(command, ownerId, songId)
  await deleteByNumber(command.db, book.id, [song])
  await saveBook(command, book, sizeOf({ removed: [song] }))
  await logEdit(command, book, song.number)
  return song
}

/** Ids that are not in the book are passed over, so a retry succeeds. Gives the number deleted. */
export async function deleteSongs(
  context: Context,
  ownerId: string,
  { ids, importId, fileName, deletionId = randomUUID() }: SongDeletion,
): Promise<number> {
  const name = { kind: importId ? 'import' : 'deletion', id: importId ?? deletionId } as const
  const deleted = await changeBook(context, ownerId, async ({ db, book, pause }) => {
    const numbers = new Set(ids.flatMap(id => songNumberIn(book.id, id) ?? []))
    const removed = await findMany(db, book.id, [...numbers], pause)
    await pause()
    const size = sizeOf({ removed })
    const entry = logEntryOf({ ...name, fileName, removed })
    return async command => {
      if (removed.length === 0) return 0
      await deleteByNumber(command.db, book.id, removed)
      await saveBook(command, book, size)
      await logChange(command, book, entry)
      return removed.length
    }
  })
  await eraseForgotten(context, ownerId)
  return deleted
}
