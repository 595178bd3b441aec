import type { UseQueryResult } from '@tanstack/react-query'
import { fetchSongCount } from '../calls/song-count'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { keys } from '../keys'

export const songCountQuery = declareQuery({
  key: keys.songCount,
  fetch: () => fetchSongCount(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: true,
})

export const useSongCount = (): UseQueryResult<number> => useDeclared(songCountQuery)
