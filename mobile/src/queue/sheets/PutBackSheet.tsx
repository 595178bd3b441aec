import { useState, type ReactElement } from 'react'
import { MAX_WAITING_REQUESTS, type RequestStatus, type SongRequest } from '@domain/request'
import type { Session } from '@domain/venue'
import { newId } from '@app/lib/new-id'
import { waitingOf, type Board, type CurrentItem, type QueueItem } from '@app/queue/board'
import { usePutBack } from '@app/queue/hooks'
import { useIsBlocked } from '@app/queue/use-blocked'
import { ItemSheet } from '@app/queue/Item'
import { placeWords, whyOver } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { MinusPlus } from '@app/ui/kit/MinusPlus'
import { Notice } from '@app/ui/kit/Notice'
import { Segments } from '@app/ui/kit/Segments'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'

/** A no-show gets one song's time to come back. Someone marked sung by mistake has waited enough. */
const USUAL_POSITION: Partial<Record<RequestStatus, number>> = { upnext: 2, sung: 1 }

interface Props {
  item: CurrentItem
  board: Board
  session: Session
  onClose(): void
}

function useObstacle(
  item: CurrentItem,
  session: Session,
): { title?: string; message: string } | null {
  const isBlocked = useIsBlocked(item.request.patronId)
  if (item.isGone) return whyOver(item)
  if (session.state !== 'open')
    return { message: 'Requests are closed, so there is no queue to go back to.' }
  return isBlocked
    ? { message: `${item.singer} is blocked. Unblock them under Singers first.` }
    : null
}

export function PutBackSheet({ item, board, session, onClose }: Props): ReactElement {
  const putBack = usePutBack(item.request)
  const obstacle = useObstacle(item, session)
  const [id] = useState(newId)
  const [wanted, setWanted] = useState(USUAL_POSITION[item.request.status] ?? Infinity)
  const [pickedId, setPickedId] = useState<string>()

  // The new request can be on the board before the reply has come.
  const waiting = waitingOf(board, item.request.patronId).filter(({ request }) => request.id !== id)
  const isAtLimit = waiting.length >= MAX_WAITING_REQUESTS
  const givesWayId = isAtLimit
    ? waiting.find(({ request }) => request.id === pickedId)?.request.id
    : undefined
  const queue = board.queue.filter(({ key }) => key !== givesWayId && key !== id)
  const end = queue.length + 1
  const position = Math.min(wanted, end)

  function onSuccess(request: SongRequest): void {
    toast(`${item.singer} is back at position ${request.position ?? position}`)
    onClose()
  }

  const sheet = { title: `Put ${item.singer} back`, item, onClose }
  if (obstacle && !putBack.isPending && !putBack.isSuccess) {
    return (
      <ItemSheet {...sheet}>
        <Notice tone="accent" {...obstacle} />
        <Button label="Done" look="secondary" onPress={onClose} />
      </ItemSheet>
    )
  }
  return (
    <ItemSheet {...sheet}>
      {waiting.some(({ request }) => request.songId === item.request.songId) && (
        <Notice message={`${item.singer} already has this song waiting.`} />
      )}
      {isAtLimit && (
        <GiveWay
          singer={item.singer}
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
        <Text kind="figure">Position {position}</Text>
        <Text kind="detail" color="dim" numberOfLines={1}>
          {placeWords(queue, position)}
        </Text>
      </MinusPlus>
      <Submit
        label="Put back in the queue"
        write={putBack}
        disabled={isAtLimit && !givesWayId}
        onPress={() => putBack.mutate({ id, position, givesWayId }, { onSuccess })}
      />
    </ItemSheet>
  )
}

interface GiveWayProps {
  singer: string
  waiting: QueueItem[]
  pickedId: string | undefined
  onPick(requestId: string | undefined): void
}

function GiveWay({ singer, waiting, pickedId, onPick }: GiveWayProps): ReactElement {
  return (
    <Column gap="sm">
      <Text kind="detail">
        {`${singer} already has ${MAX_WAITING_REQUESTS} songs waiting. Pick one to remove and make room.`}
      </Text>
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
