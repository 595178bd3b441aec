import type { UseQueryResult } from '@tanstack/react-query'
import type { Songbook } from '@domain/search/songbook'
import type { Song, SongInput } from '@domain/song'
import type { LastImport } from '@domain/song-import'
import { saveCsv } from '../../platform/files'
import {
  addSong,
  changeSong,
  deleteSong,
  deleteSongs,
  exportSongbook,
  fetchLastImport,
  undoImport,
} from '../calls/own-songs'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { keys } from '../keys'
import { useSongbook } from './songbook'
import { useWrite, type Write } from './use-write'

/** Changes the song with this id, or adds one. */
export const useSaveSong = (songId?: string): Write<SongInput, Song> =>
  useWrite(song => (songId ? changeSong(http, songId, song) : addSong(http, song)), [keys.songs])

export const useDeleteSong = (): Write<string, unknown> =>
  useWrite(songId => deleteSong(http, songId), [keys.songs])

export const useDeleteSongs = (): Write<string[], void> =>
  useWrite(ids => deleteSongs(http, { ids }), [keys.songs])

/** The book as the server has it now, never the device's older copy. */
export function useCurrentSongbook(): UseQueryResult<Songbook | undefined> {
  const { refetch } = useSongbook('mine', { watching: false })
  return useDeclared(
    declareQuery({
      key: keys.currentBook,
      fetch: async () => (await refetch({ throwOnError: true })).data,
      refresh: { on: [{ type: 'songbook' }] },
      stored: false,
      gcTime: 0,
      structuralSharing: false,
    }),
  )
}

const lastImportQuery = declareQuery({
  key: keys.lastImport,
  fetch: () => fetchLastImport(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: true,
})

export const useLastImport = (): UseQueryResult<LastImport> => useDeclared(lastImportQuery)

export const useUndoImport = (): Write<string, unknown> =>
  useWrite(importId => undoImport(http, importId), [keys.songs])

/** Gives false if the host backs out of saving. */
export const useExportSongbook = (): Write<void, boolean> =>
  useWrite(async () => saveCsv('songbook.csv', await exportSongbook(http)))
