import { useEffect } from 'react'
import { songThatMakesRoom } from '@domain/away'
import { isLive } from '@domain/request'
import { useLatest } from '@app/lib/use-latest'
import { ownInNight, useStepBack } from '@app/requests/away/hooks'
import {
  describeGivenWay,
  describeStepBack,
  GO_AWAY,
  LET_TWO_AHEAD,
} from '@app/requests/away/wording'
import { useMyRequests } from '@app/requests/hooks'
import { choose, useChoose } from '@app/ui/kit/Dialog'
import { toast } from '@app/ui/kit/Toast'

interface Props {
  requestId: string
  onClose(): void
}

/** Follows "Can't make it" on the alert. It is withdrawn once the host has dealt with the call. */
export default function StepBackOffer({ requestId, onClose }: Props): null {
  const { data: mine } = useMyRequests()
  const called = mine?.find(
    ({ id, status, asPartner, call }) =>
      id === requestId && status === 'upnext' && !asPartner && !call?.ringsUntil,
  )
  const makesRoom = called && songThatMakesRoom(ownInNight(mine!, called), called.patronId)
  const steppingBack = useStepBack(requestId)
  const ask = useChoose(
    called !== undefined && {
      title: `Sing ${called.songSnapshot.title} later?`,
      message: describeStepBack(makesRoom),
      cancelLabel: 'Leave it to the host',
    },
    [
      { label: LET_TWO_AHEAD, value: { away: false }, look: 'primary' },
      { label: GO_AWAY, value: { away: true } },
    ],
  )

  const givesWayId = useLatest(makesRoom?.id)
  const offer = useLatest(async () => {
    const choice = await ask()
    if (choice) {
      await steppingBack.mutateAsync({ ...choice, givesWayId: givesWayId.current }).then(
        successor => toast(describeGivenWay(successor)),
        ({ message }: Error) =>
          choose({ title: 'Your song was not moved', message, cancelLabel: 'Close' }, []),
      )
    }
    onClose()
  })
  // The alert can come before the list knows of the call, so the question waits for that.
  const isCalled = called !== undefined
  useEffect(() => {
    if (isCalled) void offer.current()
  }, [isCalled, offer])

  const isPointless =
    mine?.some(({ id, status, asPartner }) => id === requestId && isLive(status) && !asPartner) ===
    false
  useEffect(() => {
    if (isPointless) onClose()
  }, [isPointless, onClose])
  return null
}
