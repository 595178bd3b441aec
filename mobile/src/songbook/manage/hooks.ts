import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'
import { useRef } from 'react'
import { numbersStillIn, songNamed, songWithId } from '@domain/search/find'
import type { Songbook } from '@domain/search/songbook'
import { splitSongId, type SongFields, type SongInput } from '@domain/song'
import type { LastImport, PastDeletion, SongDeletion } from '@domain/song-import'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { serverNow } from '@app/lib/clock'
import { saveCsv } from '@app/platform/files'
import { refreshBook, useSongbook } from '@app/songbook/hooks'
import { songKeys } from '@app/songbook/keys'
import {
  addSong,
  changeSong,
  deleteSong,
  deleteSongs,
  exportSongbook,
  fetchDeletions,
  fetchLastImport,
  fetchSongCount,
  undoDeletion,
  undoImport,
} from './api'
import { hasChanges } from './song-draft'

/** How far the device's idea of the server's time may be out. */
const CLOCK_SLACK = 5 * SECOND

const readBook = (): Promise<Songbook> => refreshBook('mine')

export function useAddSong(): Write<SongFields, SongInput> {
  const sentAt = useRef(0)
  return useWrite<SongFields, SongInput>(
    song => {
      sentAt.current = serverNow()
      return addSong(http, song)
    },
    [keyGroups.songs],
    async song => {
      const found = songNamed(await readBook(), song)
      // An older one is why it would have been refused.
      return found && found.addedAt >= sentAt.current - CLOCK_SLACK ? found : undefined
    },
  )
}

interface SongChange {
  songId: string
  changes: Partial<SongFields>
}

export const useChangeSong = (): Write<SongChange, SongInput> =>
  useWrite<SongChange, SongInput>(
    ({ songId, changes }) => changeSong(http, songId, changes),
    [keyGroups.songs],
    async ({ songId, changes }) => {
      const song = songWithId(await readBook(), songId)
      return song && hasChanges(song, changes) ? song : undefined
    },
  )

/** Null, the result of a deletion, once the book has none of them. */
async function findDeleted(ids: string[]): Promise<null | undefined> {
  const numbers = new Set(ids.map(id => splitSongId(id).songNumber))
  return numbersStillIn(await readBook(), numbers).size === 0 ? null : undefined
}

export const useDeleteSong = (): Write<string, unknown> =>
  useWrite<string>(
    songId => deleteSong(http, songId),
    [keyGroups.songs],
    songId => findDeleted([songId]),
  )

export const useDeleteSongs = (): Write<SongDeletion, unknown> =>
  useWrite<SongDeletion>(
    deletion => deleteSongs(http, deletion),
    [keyGroups.songs],
    ({ ids }) => findDeleted(ids),
  )

const deletionsQuery = declareQuery({
  key: songKeys.deletions,
  fetch: () => fetchDeletions(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: false,
})

/** The bulk deletions that can be undone, latest first. */
export const useDeletions = (): UseQueryResult<PastDeletion[]> => useDeclared(deletionsQuery)

export const useUndoDeletion = (): Write<string, unknown> =>
  useWrite<string>(
    deletionId => undoDeletion(http, deletionId),
    [keyGroups.songs],
    async deletionId =>
      (await fetchDeletions(http)).some(({ id }) => id === deletionId) ? undefined : null,
  )

/** The book as the server has it now, never the device's older copy. */
export function useCurrentSongbook(): UseQueryResult<Songbook | undefined> {
  const { refetch } = useSongbook('mine', { watching: false })
  return useDeclared(
    declareQuery({
      key: songKeys.currentBook,
      fetch: async () => (await refetch({ throwOnError: true })).data,
      refresh: { on: [{ type: 'songbook' }] },
      stored: false,
      gcTime: 0,
      structuralSharing: false,
    }),
  )
}

const lastImportQuery = declareQuery({
  key: songKeys.lastImport,
  fetch: () => fetchLastImport(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: true,
})

export const useLastImport = (): UseQueryResult<LastImport> => useDeclared(lastImportQuery)

export const useUndoImport = (): Write<string, unknown> =>
  useWrite<string>(
    importId => undoImport(http, importId),
    [keyGroups.songs],
    async importId => ((await fetchLastImport(http)).import?.id === importId ? undefined : null),
  )

/** Gives false if the host backs out of saving. It only reads, so it is not a write. */
export const useExportSongbook = (): UseMutationResult<boolean, Error, void> =>
  useMutation({ mutationFn: async () => saveCsv('songbook.csv', await exportSongbook(http)) })

export const songCountQuery = declareQuery({
  key: songKeys.songCount,
  fetch: () => fetchSongCount(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: true,
})

export const useSongCount = (): UseQueryResult<number> => useDeclared(songCountQuery)
