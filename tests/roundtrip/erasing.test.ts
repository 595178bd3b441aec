import { expect, test, vi } from 'vitest'
import { songIdOf } from '@domain/song'
import { DAY } from '@domain/time'
import { finishDeletions } from '../../src/server/accounts'
import { changeBook } from '../../src/server/songbook/changes'
import { importFile } from '../../src/server/songbook/import'
import { readOwnBook } from '../../src/server/songbook/songbooks'
import { deleteSongs } from '../../src/server/songbook/songs'
import { undoChange } from '../../src/server/songbook/undo'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const SONGS = 6000

async function hostWithLargeBook() {
  const server = await startServer()
  const night = await openNight(server)
  const { context } = server
  const hostId = night.host.user.id
  const before = await readOwnBook(context.db, hostId)
  const rows = Array.from({ length: SONGS }, (_row, at) => `Bänd ${at},Tune ${at},K-${at}\n`)
  await importFile(context, hostId, Buffer.from(rows.join('')), { importId: 'large' })
  const ids = rows.map((_row, at) => songIdOf(before.id, before.lastSongNumber + at + 1))
  const rowsOf = table => context.db.selectFrom(table).selectAll().execute()
  return { server, context, night, hostId, before, ids, rowsOf }
}

test('a deletion of an account that is cut short hides its venue, and is finished later', async () => {
  const { server, context, night, hostId, ids, rowsOf } = await hostWithLargeBook()
  await deleteSongs(context, hostId, { ids: ids.slice(0, 500) })
  const patron = await newGuest(server)
  const { transact } = context.store
  const dying = vi.spyOn(context.store, 'transact').mockImplementation(async work => {
    const left = (await rowsOf('songs')).length
    if (left < SONGS / 2) throw Object.assign(new Error('disk full'), { code: 'SQLITE_FULL' })
    return transact.call(context.store, work)
  })

  await expect(night.host.http.delete('/me')).rejects.toThrow()
  dying.mockRestore()
  expect(await rowsOf('songs')).not.toEqual([])
  await expect(patron.http.get(`/venues/${night.venue.id}/songs`)).rejects.toMatchObject({
    status: 404,
  })

  await finishDeletions(context)
  for (const table of ['songs', 'songbooks', 'replacedSongs', 'accountDeletions'])
    expect(await rowsOf(table)).toEqual([])
  expect(await rowsOf('users')).toMatchObject([{ id: patron.user.id }])
})

test('a large change that the undo log forgets is erased, and its id can be used again', async () => {
  const { server, context, hostId, ids, rowsOf } = await hostWithLargeBook()
  await deleteSongs(context, hostId, { ids: ids.slice(2), deletionId: 'many' })
  server.setTime(context.now() + 2 * DAY)

  await deleteSongs(context, hostId, { ids: [ids[0]], deletionId: 'one' })
  expect(await rowsOf('replacedSongs')).toHaveLength(1)
  expect((await rowsOf('imports')).map(({ kind }) => kind)).not.toContain('forgotten')

  // As a crash before the erasing would leave it.
  await context.command(({ db }) =>
    db.updateTable('imports').set({ kind: 'forgotten' }).where('kind', '=', 'deletion').execute(),
  )
  const { songCount } = await readOwnBook(context.db, hostId)
  await deleteSongs(context, hostId, { ids: [ids[1]], deletionId: 'one' })
  await undoChange(context, hostId, { kind: 'deletion', id: 'one' })
  expect(await readOwnBook(context.db, hostId)).toMatchObject({ songCount })
})

test('undoing an import gives the book back the room that it took', async () => {
  const { context, hostId, before } = await hostWithLargeBook()
  await undoChange(context, hostId, { kind: 'import', id: 'large' })
  const { songCount, textBytes } = before
  expect(await readOwnBook(context.db, hostId)).toMatchObject({ songCount, textBytes })
})

test('a change is worked out again if the book changed meanwhile', async () => {
  const { context, hostId, before, ids } = await hostWithLargeBook()
  const seen = []
  const written = await changeBook(context, hostId, async ({ book }) => {
    if (seen.push(book.songCount) === 1) await deleteSongs(context, hostId, { ids: [ids[0]] })
    return async () => book.songCount
  })
  const count = before.songCount + SONGS
  expect({ seen, written }).toEqual({ seen: [count, count - 1], written: count - 1 })
})
