import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query'
import { useCallback, useRef, useState } from 'react'
import { isSame } from '../../changes'
import type { ApiError } from '../http'
import { queryClient } from '../query-client'
import { sendWrite } from '../send-write'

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
  const [doubt, setDoubt] = useState<ApiError | null>(null)
  const mutation: Write<Input, Result> = useMutation({
    mutationFn: (input: Input) =>
      sendWrite(() => write(input), findResult && (() => findResult(input)), setDoubt),
    onSettled: () => {
      setDoubt(null)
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
    (...call: Parameters<typeof start>) => void mutateAsync(...call).catch(() => undefined),
    [mutateAsync],
  )

  const error = mutation.error ?? doubt
  return { ...mutation, mutate, mutateAsync, error } as Write<Input, Result>
}
