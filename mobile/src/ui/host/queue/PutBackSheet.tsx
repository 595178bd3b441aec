import { useState, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { usePutBack } from '../../../api/hooks/queue'
import { newId } from '../../../api/new-id'
import { Copy } from '../../kit/Copy'
import { MinusPlus } from '../../kit/MinusPlus'
import { Segments } from '../../kit/Segments'
import { Submit } from '../../kit/Submit'
import { toast } from '../../kit/Toast'
import type { Slip } from './board'
import { placeWords } from './queue-copy'
import { SlipSheet } from './SlipSheet'

/** A no-show gets one song's time to come back. */
const NO_SHOW_POSITION = 2

interface Props {
  slip: Slip
  queue: Slip[]
  onClose(): void
}

export function PutBackSheet({ slip, queue, onClose }: Props): ReactElement {
  const putBack = usePutBack(slip.request.id)
  const [id] = useState(newId)
  const end = queue.length + 1
  const [wanted, setWanted] = useState(slip.request.status === 'upnext' ? NO_SHOW_POSITION : end)
  const position = Math.min(wanted, end)

  function onSuccess(request: SongRequest): void {
    toast(`${slip.singer} is back at position ${request.position}`)
    onClose()
  }

  return (
    <SlipSheet title={`Put ${slip.singer} back`} slip={slip} onClose={onClose}>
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
        onPress={() => putBack.mutate({ id, position }, { onSuccess })}
      />
    </SlipSheet>
  )
}
