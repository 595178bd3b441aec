import type { UseQueryResult } from '@tanstack/react-query'
import type { HiddenList, HiddenListChange } from '@domain/hiding'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import { songKeys } from '@app/songbook/keys'
import { changeHiddenList, fetchHiddenList } from './api'

export const useHiddenList = (venueId: string): UseQueryResult<HiddenList> =>
  useDeclared(
    declareQuery({
      key: songKeys.hiddenList(venueId),
      fetch: () => fetchHiddenList(http, venueId),
      refresh: { on: [{ type: 'songbook' }, { type: 'venue', venueId }] },
      stored: false,
    }),
  )

function isSaved({ artists, songs }: HiddenList, change: HiddenListChange): boolean {
  const { hideArtists = [], hideSongIds = [], showArtists = [], showSongIds = [] } = change
  const listed = new Set([...artists, ...songs.map(({ songId }) => songId)])
  return (
    [...hideArtists, ...hideSongIds].every(entry => listed.has(entry)) &&
    ![...showArtists, ...showSongIds].some(entry => listed.has(entry))
  )
}

export function useChangeHiddenList(venueId: string): Write<HiddenListChange, HiddenList> {
  const key = songKeys.hiddenList(venueId)
  return useWrite(
    async (change: HiddenListChange) => {
      const list = await changeHiddenList(http, venueId, change)
      queryClient.setQueryData(key, list)
      return list
    },
    [key],
    async change => {
      const list = await fetchHiddenList(http, venueId)
      return isSaved(list, change) ? list : undefined
    },
  )
}
