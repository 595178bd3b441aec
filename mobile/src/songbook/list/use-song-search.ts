import { keepPreviousData } from '@tanstack/react-query'
import { useMemo } from 'react'
import { selectSongs, type Selection } from '@domain/search/search'
import type { Songbook } from '@domain/search/songbook'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { searchSongs } from '@app/songbook/api'
import { songKeys } from '@app/songbook/keys'

interface Found {
  selection: Selection
  /** More than the selection holds, while the server's first page stands in. */
  total: number
}

/** Searches on the device. Indexing a large book takes seconds, and until then the server answers. */
export function useSongSearch(
  book: Songbook,
  query: string,
  among: readonly number[] | undefined,
  venueId: string | undefined,
): Found | null {
  const onDevice = useMemo(() => selectSongs(book, query, among), [book, query, among])
  const asksServer = !onDevice && !among && venueId !== undefined
  const { data: page } = useDeclared(
    declareQuery({
      key: songKeys.songSearch(venueId, asksServer && query),
      fetch: () => searchSongs(http, venueId!, query),
      refresh: { on: [{ type: 'songbook' }] },
      stored: false,
      gcTime: 0,
    }),
    { enabled: asksServer, placeholderData: asksServer ? keepPreviousData : undefined },
  )

  return useMemo(() => {
    if (onDevice) return { selection: onDevice, total: onDevice.length }
    if (!page) return null
    const places = page.items.flatMap(song => book.placeOf({ ...song, songId: song.id }) ?? [])
    return { selection: { length: places.length, placeAt: at => places[at] }, total: page.total }
  }, [book, onDevice, page])
}
