import type { MessageInput, MessageReceipt, Reach } from '@domain/call'
import type { SongRequest } from '@domain/request'
import { http } from '@app/api/client'
import { declareQuery, HOST_REFRESH_EVERY, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { fetchSessionRequests } from '@app/queue/api'
import { queueKeys } from '@app/queue/keys'
import { callAgain, fetchReach, fetchSentMessages, sendMessage } from './api'

/** Undefined while it is not known. It is never shown from the disk, or after a failed refresh. */
export function useReach({ sessionId, patronId }: SongRequest): Reach | undefined {
  const { data, isError } = useDeclared(
    declareQuery({
      key: queueKeys.reach(sessionId),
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

export const useCallAgain = ({ id, sessionId, call }: SongRequest): Write<void, unknown> =>
  useWrite(
    () => callAgain(http, id),
    [queueKeys.session(sessionId)],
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
