import type { UseQueryResult } from '@tanstack/react-query'
import type { BlockedPatron } from '@domain/request'
import { useDeclared } from '@app/api/declare-query'
import { useHelpedVenueId } from '@app/venues/helpers/screen-venue'
import { blockedQuery } from './hooks'

/** Blocks hold at all of a host's venues, so a helper has none. */
export function useBlocked(): UseQueryResult<BlockedPatron[]> {
  const isOwn = useHelpedVenueId() === undefined
  return useDeclared(blockedQuery, { enabled: isOwn, select: blocked => (isOwn ? blocked : []) })
}

export const useIsBlocked = (patronId: string): boolean =>
  useBlocked().data?.some(blocked => blocked.patronId === patronId) ?? false
