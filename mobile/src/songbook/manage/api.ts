// A host's changes to their own songbook.

import { chunksOf } from '@domain/arrays'
import { BYTE_ORDER_MARK } from '@domain/csv/write'
import type { Song, SongInput } from '@domain/song'
import {
  MAX_SONGS_A_DELETE,
  type ImportQuery,
  type ImportSummary,
  type LastImport,
  type PastDeletion,
  type SongDeletion,
} from '@domain/song-import'
import { MINUTE } from '@domain/time'
import { itemsOf, pathTo, type Http } from '@app/api/http'

/** A megabyte or more may have to cross a bar's Wi-Fi. */
export const BULK = { timeout: 2 * MINUTE }

export const addSong = (http: Http, song: SongInput): Promise<Song> =>
  http.post('/songbook/songs', song)

export const changeSong = (http: Http, songId: string, change: Partial<SongInput>): Promise<Song> =>
  http.patch(pathTo('/songbook/songs/:id', songId), change)

export const deleteSong = (http: Http, songId: string): Promise<Song> =>
  http.delete(pathTo('/songbook/songs/:id', songId))

export async function deleteSongs(http: Http, deletion: SongDeletion): Promise<void> {
  for (const ids of chunksOf(deletion.ids, MAX_SONGS_A_DELETE)) {
    await http.post('/songbook/songs/delete', { ...deletion, ids }, BULK)
  }
}

export const importCsv = (
  http: Http,
  csv: string | Blob,
  params: ImportQuery = {},
  headers: Record<string, string> = {},
): Promise<ImportSummary> =>
  http.post('/songbook/import', csv as string, {
    ...BULK,
    params,
    headers: { 'Content-Type': 'text/csv; charset=utf-8', ...headers },
  })

export const fetchLastImport = (http: Http): Promise<LastImport> =>
  http.get('/songbook/last-import')

export const undoImport = (http: Http, importId: string): Promise<unknown> =>
  http.post(pathTo('/songbook/imports/:id/undo', importId), undefined, BULK)

/** Those that can be undone, latest first. */
export const fetchDeletions = (http: Http): Promise<PastDeletion[]> =>
  itemsOf(http.get('/songbook/deletions'))

export const undoDeletion = (http: Http, deletionId: string): Promise<unknown> =>
  http.post(pathTo('/songbook/deletions/:id/undo', deletionId), undefined, BULK)

export async function exportSongbook(http: Http): Promise<string> {
  const data = await http.get('/songbook/export', undefined, BULK)
  // Reading a reply as text drops the mark in some runtimes and keeps it in others.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data
}

/** The size of the host's own book, without downloading it or making the server index it. */
export const fetchSongCount = async (http: Http): Promise<number> =>
  (await fetchLastImport(http)).songCount
