import type { ReactElement } from 'react'
import type { CallDetails } from '@domain/call'
import { describeDelay } from '@domain/on-stage'
import { SECOND } from '@domain/time'
import { useNow } from '@app/lib/clock'
import { useMyRequests } from '@app/requests/hooks'
import { Text } from '@app/ui/kit/Text'

/** It follows the request, since the song ahead can end, or a break begin, while the alert is open. */
export function WhenWanted({ summons }: { summons: CallDetails }): ReactElement | null {
  const latest = useMyRequests().data?.find(({ id }) => id === summons.requestId)?.call
  const delay = describeDelay(
    latest?.calledAt === summons.calledAt ? latest : summons,
    useNow(15 * SECOND),
  )
  return delay === null ? null : (
    <Text kind="heading" color="onAccent" centered>
      {delay}
    </Text>
  )
}
