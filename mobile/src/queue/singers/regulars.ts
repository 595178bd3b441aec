import type { Regular } from '@domain/past-night'
import { formatCount } from '@domain/wording'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { itemsOf, pathTo } from '@app/api/http'
import { describePastDate } from '@app/night/past/wording'
import { queueKeys } from '@app/queue/keys'

function describeVisits({ nights, lastDate }: Regular): string {
  const date = describePastDate(lastDate)
  return nights === 1
    ? `Sang once before, on ${date}`
    : `Sang on ${formatCount(nights)} earlier nights, last on ${date}`
}

/** A line about each regular's earlier nights, by their `patronId`. */
export const useEarlierVisits = (
  sessionId: string,
  enabled: boolean,
): Record<string, string> | undefined =>
  useDeclared(
    declareQuery({
      key: queueKeys.regulars(sessionId),
      fetch: () => itemsOf(http.get(pathTo('/sessions/:id/regulars', sessionId))),
      refresh: { on: [{ type: 'queue', sessionId }] },
      stored: false,
    }),
    { enabled, select: byPatron },
  ).data

const byPatron = (regulars: Regular[]): Record<string, string> =>
  Object.fromEntries(regulars.map(regular => [regular.patronId, describeVisits(regular)]))
