import { randomUUID } from 'node:crypto'
import { duplicateKeyOf, type SongFields } from '@domain/song'
import type { SongDeletion } from '@domain/song-import'
import { tagsOf, tagText } from '@domain/song-tags'
import { codesFrom, MAX_VERSIONS, versionsOf, withFirstCode } from '@domain/song-versions'
import type { Command } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import { logEdit } from './edits'
import { saveFingerprints } from './fingerprints'
import { keepFormerNames } from './former-names'
import {
  deleteByNumber,
  findAlike,
  insertSongs,
  withFingerprint,
  type FingerprintedSong,
} from './song-rows'
import { checkRoom, findSong, lockBook, makersOf, saveBook, songNumberIn } from './songbooks'
import type { SongbookRow, SongDetails, SongRow } from './tables'
import { logChange } from './undo-log'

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
  checkRoom(book, { added: [song] })
  await insertSongs(command.db, book.id, [fingerprinted])
  await saveBook(command, book, { added: [song] })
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
  checkRoom(book, { edited })
  await saveFingerprints(command.db, book.id, [await checkUnique(command, song)])
  await command.db
    .updateTable('songs')
    .set(fields)
    .where('songbookId', '=', book.id)
    .where('number', '=', song.number)
    .execute()
  await keepFormerNames(command.db, book, edited)
  await saveBook(command, book, { edited })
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
  await deleteByNumber(command.db, book.id, [song.number])
  await saveBook(command, book, { removed: [song] })
  await logEdit(command, book, song.number)
  return song
}

/** Ids that are not in the book are passed over, so a retry succeeds. Gives the number deleted. */
export async function deleteSongs(
  command: Command,
  ownerId: string,
  { ids, importId, fileName, deletionId = randomUUID() }: SongDeletion,
): Promise<number> {
  const book = await lockBook(command, ownerId)
  const numbers = ids.flatMap(id => songNumberIn(book.id, id) ?? [])
  const removed = await deleteByNumber(command.db, book.id, numbers)
  if (removed.length === 0) return 0
  await saveBook(command, book, { removed })
  const kind = importId ? 'import' : 'deletion'
  await logChange(command, book, { kind, id: importId ?? deletionId, fileName, removed })
  return removed.length
}
