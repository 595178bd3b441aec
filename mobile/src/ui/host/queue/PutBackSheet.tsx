import { useState, type ReactElement } from 'react'
import { MAX_WAITING_REQUESTS, type RequestStatus, type SongRequest } from '@domain/request'
import type { Session } from '@domain/venue'
import { useBlocked, usePutBack } from '../../../api/hooks/queue'
import { newId } from '../../../api/new-id'
import { Button } from '../../kit/Button'
import { Copy } from '../../kit/Copy'
import { MinusPlus } from '../../kit/MinusPlus'
import { Notice } from '../../kit/Notice'
import { Segments } from '../../kit/Segments'
import { Column } from '../../kit/Stack'
import { Submit } from '../../kit/Submit'
import { toast } from '../../kit/Toast'
import { waitingOf, type Board, type FollowedSlip, type Slip } from './board'
import { placeWords, whyOver } from './queue-copy'
import { SlipSheet } from './SlipSheet'

/** A no-show gets one song's time to come back. Someone marked sung by mistake has waited enough. */
const USUAL_POSITION: Partial<Record<RequestStatus, number>> = { upnext: 2, sung: 1 }

interface Props {
  slip: FollowedSlip
  board: Board
  session: Session
  onClose(): void
}

function useObstacle(
  slip: FollowedSlip,
  session: Session,
): { title?: string; message: string } | null {
  const isBlocked = useBlocked().data?.some(({ patronId }) => patronId === slip.request.patronId)
  if (slip.isGone) return whyOver(slip)
  if (session.state !== 'open')
    return { message: 'Requests are closed, so there is no queue to go back to.' }
  return isBlocked
    ? { message: `${slip.singer} is blocked. Unblock them under Singers first.` }
    : null
}

export function PutBackSheet({ slip, board, session, onClose }: Props): ReactElement {
  const putBack = usePutBack(slip.request)
  const obstacle = useObstacle(slip, session)
  const [id] = useState(newId)
  const [wanted, setWanted] = useState(USUAL_POSITION[slip.request.status] ?? Infinity)
  const [pickedId, setPickedId] = useState<string>()

  // The new request can be on the board before the reply has come.
  const waiting = waitingOf(board, slip.request.patronId).filter(({ request }) => request.id !== id)
  const isAtLimit = waiting.length >= MAX_WAITING_REQUESTS
  const givesWayId = isAtLimit
    ? waiting.find(({ request }) => request.id === pickedId)?.request.id
    : undefined
  const queue = board.queue.filter(({ key }) => key !== givesWayId && key !== id)
  const end = queue.length + 1
  const position = Math.min(wanted, end)

  function onSuccess(request: SongRequest): void {
    toast(`${slip.singer} is back at position ${request.position ?? position}`)
    onClose()
  }

  const sheet = { title: `Put ${slip.singer} back`, slip, onClose }
  if (obstacle && !putBack.isPending && !putBack.isSuccess) {
    return (
      <SlipSheet {...sheet}>
        <Notice tone="accent" {...obstacle} />
        <Button label="Done" look="secondary" onPress={onClose} />
      </SlipSheet>
    )
  }
  return (
    <SlipSheet {...sheet}>
      {waiting.some(({ request }) => request.songId === slip.request.songId) && (
        <Notice message={`${slip.singer} already has this song waiting.`} />
      )}
      {isAtLimit && (
        <GiveWay
          singer={slip.singer}
          waiting={waiting}
          pickedId={givesWayId}
          onPick={setPickedId}
        />
      )}
      {end > 1 && (
        <Segments
          label="Place in the queue"
          options={[
            { value: 1, label: 'Top' },
            { value: end, label: 'End' },
          ]}
          value={position}
          onChange={setWanted}
        />
      )}
      <MinusPlus
        value={position}
        min={1}
        max={end}
        lowerLabel="Earlier"
        raiseLabel="Later"
        onChange={setWanted}
      >
        <Copy kind="figure">Position {position}</Copy>
        <Copy kind="detail" color="dim" numberOfLines={1}>
          {placeWords(queue, position)}
        </Copy>
      </MinusPlus>
      <Submit
        label="Put back in the queue"
        write={putBack}
        disabled={isAtLimit && !givesWayId}
        onPress={() => putBack.mutate({ id, position, givesWayId }, { onSuccess })}
      />
    </SlipSheet>
  )
}

interface GiveWayProps {
  singer: string
  waiting: Slip[]
  pickedId: string | undefined
  onPick(requestId: string | undefined): void
}

function GiveWay({ singer, waiting, pickedId, onPick }: GiveWayProps): ReactElement {
  return (
    <Column gap="sm">
      <Copy kind="detail">
        {`${singer} already has ${MAX_WAITING_REQUESTS} songs waiting. Pick one to remove and make room.`}
      </Copy>
      <Segments
        label="Song that gives way"
        stacked
        options={waiting.map(({ request }) => ({
          value: request.id,
          label: request.songSnapshot.title,
        }))}
        value={pickedId}
        onChange={onPick}
      />
    </Column>
  )
}
