import type { MessageInput, MessageReceipt, Reach } from '@domain/call'
import type { CallAnswer, SongRequest } from '@domain/request'
import { answerCall, callAgain, fetchReach, fetchSentMessages, sendMessage } from '../calls/alerts'
import { fetchSessionRequests } from '../calls/queue'
import { fetchMyRequests } from '../calls/requests'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

/** Undefined while it is not known. It is never shown from the disk, or after a failed refresh. */
export function useReach({ sessionId, patronId }: SongRequest): Reach | undefined {
  const { data, isError } = useDeclared(
    declareQuery({
      key: keys.reach(sessionId),
      fetch: () => fetchReach(http, sessionId),
      refresh: {
        on: [
          { type: 'reach', sessionId },
          { type: 'queue', sessionId },
        ],
        everyMs: HOST_REFRESH_EVERY,
      },
      stored: false,
      staleTime: HOST_REFRESH_EVERY,
    }),
    { select: singers => singers.find(singer => singer.patronId === patronId)?.reach },
  )
  return isError ? undefined : data
}

export const useAnswerCall = (requestId: string): Write<CallAnswer, unknown> =>
  useWrite(
    answer => answerCall(http, requestId, answer),
    [keys.myRequests],
    async answer =>
      (await fetchMyRequests(http)).find(
        ({ id, call }) => id === requestId && call?.answer === answer,
      ),
  )

export const useCallAgain = ({ id, sessionId, call }: SongRequest): Write<void, unknown> =>
  useWrite(
    () => callAgain(http, id),
    [keys.session(sessionId)],
    async () =>
      (await fetchSessionRequests(http, sessionId)).find(
        request => request.id === id && request.call?.calledAt !== call?.calledAt,
      ),
  )

export const useSendMessage = (sessionId: string): Write<MessageInput, MessageReceipt> =>
  useWrite(
    message => sendMessage(http, sessionId, message),
    [],
    async message => (await fetchSentMessages(http, sessionId)).find(({ id }) => id === message.id),
  )
