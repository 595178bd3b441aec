import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query'
import { isOnline } from '../../state/connection'
import { offlineError, type ApiError } from '../http'
import { queryClient } from '../query-client'

export type Write<Input, Result> = UseMutationResult<Result, ApiError, Input>

/** A change on the server. It is never queued, and a refusal refreshes too: our copy was stale. */
export function useWrite<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  refreshes: readonly QueryKey[] = [],
): Write<Input, Result> {
  return useMutation({
    mutationFn: input => (isOnline() ? write(input) : Promise.reject(offlineError())),
    onSettled: () => {
      for (const queryKey of refreshes) void queryClient.invalidateQueries({ queryKey })
    },
  })
}
