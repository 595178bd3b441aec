import type { Skipped } from '@domain/away'
import { sentences } from '@app/lib/sentences'
import type { Board } from '@app/queue/board'

export function describeSkip(name: string, { putBack, called }: Skipped): string {
  return sentences(
    putBack?.position ? `${name} moved to position ${putBack.position}.` : `${name} was skipped.`,
    !called && 'Nobody else is here to call.',
  )
}

/** Why nobody is up next, if the last singer to be called has put their own song back. */
export function describeStepBack({ upNext, queue, requests }: Board): string | null {
  if (upNext) return null
  const lastCall = Math.max(
    ...requests.map(
      ({ call, missedCall }) => Date.parse((call ?? missedCall)?.calledAt ?? '') || 0,
    ),
  )
  const item = queue.find(
    ({ request: { missedCall } }) =>
      missedCall?.putOffBy === 'patron' && Date.parse(missedCall.calledAt) === lastCall,
  )
  if (!item) return null
  return item.request.away
    ? `${item.singer} could not make it and is away. Nobody has been called.`
    : `${item.singer} could not make it and let others go ahead. Nobody has been called.`
}
