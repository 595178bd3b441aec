// A host's changes to their own songbook.
import type { List } from '@domain/api'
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
import type { Http } from '@app/api/http'

/** A megabyte or more may have to cross a bar's Wi-Fi. */
const BULK = { timeout: 2 * MINUTE }

export const addSong = (http: Http, song: SongInput): Promise<Song> =>
  http.post('/songbook/songs', song)

export const changeSong = (http: Http, songId: string, change: Partial<SongInput>): Promise<Song> =>
  http.patch(`/songbook/songs/${songId}`, change)

export const deleteSong = (http: Http, songId: string): Promise<Song> =>
  http.delete(`/songbook/songs/${songId}`)

export async function deleteSongs(http: Http, deletion: SongDeletion): Promise<void> {
  for (const ids of chunksOf(deletion.ids, MAX_SONGS_A_DELETE)) {
    const data = { ...deletion, ids }
    await http.send({ method: 'POST', url: '/songbook/songs/delete', data, ...BULK })
  }
}

export async function importCsv(
  http: Http,
  data: string | Uint8Array,
  params: ImportQuery = {},
): Promise<ImportSummary> {
  const headers = { 'Content-Type': 'text/csv; charset=utf-8' }
  const call = { method: 'POST', url: '/songbook/import', data, params, headers, ...BULK }
  return (await http.send<ImportSummary>(call)).data
}

export const fetchLastImport = (http: Http): Promise<LastImport> =>
  http.get('/songbook/last-import')

const undo = (http: Http, kind: 'imports' | 'deletions', id: string): Promise<unknown> =>
  http.send({
    method: 'POST',
    url: `/songbook/${kind}/${encodeURIComponent(id)}/undo`,
    data: {},
    ...BULK,
  })

export const undoImport = (http: Http, importId: string): Promise<unknown> =>
  undo(http, 'imports', importId)

/** Those that can be undone, latest first. */
export const fetchDeletions = async (http: Http): Promise<PastDeletion[]> =>
  (await http.get<List<PastDeletion>>('/songbook/deletions')).items

export const undoDeletion = (http: Http, deletionId: string): Promise<unknown> =>
  undo(http, 'deletions', deletionId)

export async function exportSongbook(http: Http): Promise<string> {
  const call = { method: 'GET', url: '/songbook/export', ...BULK }
  const { data } = await http.send<string>(call)
  // Reading a reply as text drops the mark in some runtimes and keeps it in others.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data
}

/** The size of the host's own book, without downloading it. */
export const fetchSongCount = async (http: Http): Promise<number> =>
  (await http.get<{ total: number }>('/songbook/songs', { limit: 1 })).total
