import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { fetchSongCount } from '../calls/song-count'
import { http } from '../client'
import { keys } from '../keys'

export const useSongCount = (): UseQueryResult<number> =>
  useQuery({ queryKey: [...keys.songs, 'count'], queryFn: () => fetchSongCount(http) })
