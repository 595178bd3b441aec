import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query'
import { useCallback, useRef, useState } from 'react'
import { isSame } from '@app/lib/changes'
import { useAccount } from './current-account'
import { ApiError, gotNoAnswer, offlineError } from './http'
import { isOnline, useConnection, whenOnline } from './online'
import { queryClient } from './query-client'

const NO_ANSWER = {
  unknown:
    'The server did not answer. That may or may not have gone through, so check before you try again.',
  checking: 'The server did not answer. Once it does, you will see here if that went through.',
  not_sent: 'That did not go through. Please try again.',
}

const noAnswer = (code: keyof typeof NO_ANSWER): ApiError =>
  new ApiError(null, code, NO_ANSWER[code])

/**
 * Sends a change, once. If no answer comes, it may still have arrived: `findResult` is called when
 * the server is back, and gives what the write would have given, or undefined if it never happened.
 * It must only read. `onDoubt` gets what to show until then.
 */
export async function sendWrite<Result>(
  write: () => Promise<Result>,
  findResult?: () => Promise<Result | undefined>,
  onUnanswered?: (unansweredError: ApiError) => void,
): Promise<Result> {
  if (!isOnline()) throw offlineError(useConnection.getState().proxyFault ?? undefined)
  const { token } = useAccount.getState()
  try {
    return await write()
  } catch (error) {
    if (!gotNoAnswer(error)) throw error
  }
  if (!findResult) throw noAnswer('unknown')

  onUnanswered?.(noAnswer('checking'))
  for (;;) {
    await whenOnline()
    if (useAccount.getState().token !== token) throw noAnswer('unknown')
    let result: Result | undefined
    try {
      result = await findResult()
    } catch (error) {
      if (gotNoAnswer(error)) continue
      throw noAnswer('unknown')
    }
    if (result === undefined) throw noAnswer('not_sent')
    return result
  }
}

export type Write<Input, Result> = UseMutationResult<Result, ApiError, Input>

/**
 * A change on the server. It is never queued, and a refusal refreshes too: our copy was stale.
 * Asking for the same again while it is under way sends nothing more.
 *
 * With `findResult` (see `sendWrite`), a write that got no answer stays pending, with an `error`
 * that says so, until it is known to have succeeded or failed.
 */
export function useWrite<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  refreshes: readonly QueryKey[] = [],
  findResult?: (input: Input) => Promise<Result | undefined>,
): Write<Input, Result> {
  const [unansweredError, setUnansweredError] = useState<ApiError | null>(null)
  const mutation: Write<Input, Result> = useMutation({
    mutationFn: (input: Input) =>
      sendWrite(() => write(input), findResult && (() => findResult(input)), setUnansweredError),
    onSettled: () => {
      setUnansweredError(null)
      for (const queryKey of refreshes) void queryClient.invalidateQueries({ queryKey })
    },
  })

  const underWay = useRef<{ input: Input; result: Promise<Result> }>(null)
  const start = mutation.mutateAsync
  const mutateAsync = useCallback(
    (...[input, callbacks]: Parameters<typeof start>) => {
      const earlier = underWay.current
      if (earlier && isSame(earlier.input, input)) return earlier.result
      const result: Promise<Result> = start(input as Input, callbacks).finally(() => {
        if (underWay.current?.result === result) underWay.current = null
      })
      underWay.current = { input: input as Input, result }
      return result
    },
    [start],
  )
  const mutate = useCallback(
    (...args: Parameters<typeof start>) => void mutateAsync(...args).catch(() => undefined),
    [mutateAsync],
  )

  const error = mutation.error ?? unansweredError
  return { ...mutation, mutate, mutateAsync, error } as Write<Input, Result>
}
