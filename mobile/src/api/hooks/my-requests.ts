import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { SongRequest } from '@domain/request'
import { fetchMyRequests } from '../calls/requests'
import { http } from '../client'
import { keys } from '../keys'

export const useMyRequests = (pollEveryMs?: number): UseQueryResult<SongRequest[]> =>
  useQuery({
    queryKey: keys.myRequests,
    queryFn: () => fetchMyRequests(http),
    refetchInterval: pollEveryMs,
  })
