// The server answers searches until the device has the book and has indexed it.
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { NumberedSong } from '@domain/search/pack'
import { packSongs } from '@domain/search/packer'
import { Songbook } from '@domain/search/songbook'
import { splitSongId, type Song, type SongPage } from '@domain/song'
import { tagText } from '@domain/song-tags'
import { codesFrom } from '@domain/song-versions'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { searchSongs } from '@app/songbook/api'
import { songKeys } from '@app/songbook/keys'

/** The first page of results, or that of the search before until it comes. False asks nothing. */
export function useServerSearch(
  venueId: string | undefined,
  query: string | false,
): UseQueryResult<SongPage> {
  const asks = query !== false
  return useDeclared(
    declareQuery({
      key: songKeys.songSearch(venueId, query),
      fetch: () => searchSongs(http, venueId!, query as string),
      refresh: { on: [{ type: 'songbook' }] },
      stored: false,
      gcTime: 0,
    }),
    { enabled: asks, placeholderData: asks ? keepPreviousData : undefined },
  )
}

const toNumbered = (song: Song): NumberedSong => ({
  number: splitSongId(song.id).songNumber,
  artist: song.artist,
  title: song.title,
  ...codesFrom(song.versions),
  tags: tagText(song),
  addedAt: Date.parse(song.addedAt),
})

export function bookOfSongs(songs: readonly Song[]): Songbook {
  const numbered = songs.map(toNumbered).sort((one, other) => one.number - other.number)
  return Songbook.of({
    ...packSongs(numbered),
    songbookId: songs[0]?.songbookId ?? '',
    edition: '',
  })
}

/** The whole book, or until it is here, a book of just the songs that the server finds. */
export function useBookOrFound(
  whole: Songbook | undefined,
  venueId: string,
  query: string,
): Songbook {
  const page = useServerSearch(venueId, !whole && query !== '' && query).data
  return useMemo(() => whole ?? bookOfSongs(page?.items ?? []), [whole, page])
}
