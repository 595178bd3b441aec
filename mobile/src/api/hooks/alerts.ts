import { useQuery } from '@tanstack/react-query'
import type { MessageInput, MessageReceipt, Reach } from '@domain/call'
import type { CallAnswer, SongRequest } from '@domain/request'
import { reachKey } from '../../push/refresh'
import { answerCall, callAgain, fetchReach, sendMessage } from '../calls/alerts'
import { http } from '../client'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

/** Undefined while it is not known. It is never shown from the disk, or after a failed refresh. */
export function useReach({ sessionId, patronId }: SongRequest): Reach | undefined {
  const { data, isError } = useQuery({
    queryKey: reachKey(sessionId),
    queryFn: () => fetchReach(http, sessionId),
    select: singers => singers.find(singer => singer.patronId === patronId)?.reach,
    staleTime: HOST_REFRESH_EVERY,
    refetchInterval: HOST_REFRESH_EVERY,
    meta: { persist: false },
  })
  return isError ? undefined : data
}

export const useAnswerCall = (requestId: string): Write<CallAnswer, unknown> =>
  useWrite(answer => answerCall(http, requestId, answer), [keys.myRequests])

export const useCallAgain = ({ id, sessionId }: SongRequest): Write<void, unknown> =>
  useWrite(() => callAgain(http, id), [keys.session(sessionId)])

export const useSendMessage = (sessionId: string): Write<MessageInput, MessageReceipt> =>
  useWrite(message => sendMessage(http, sessionId, message))
