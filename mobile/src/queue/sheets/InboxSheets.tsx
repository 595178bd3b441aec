// What is done to the whole inbox at once.
import { useState, type ReactElement } from 'react'
import { MAX_REJECTED_AT_ONCE } from '@domain/moderation'
import { counted } from '@domain/wording'
import { useQueueActions } from '@app/queue/actions'
import type { ItemEntry } from '@app/queue/board'
import { useRejectMany } from '@app/queue/moderation'
import { useAcceptAll } from '@app/queue/rotation/hooks'
import { describeAccepted } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'

interface Props {
  inbox: ItemEntry[]
  onClose(): void
}

/** Of the requests that the host saw on opening the sheet, those still pending, and how many left. */
function useStillPending(inbox: ItemEntry[]): [pending: ItemEntry[], gone: number] {
  const [seen] = useState(() => new Set(inbox.slice(0, MAX_REJECTED_AT_ONCE).map(({ key }) => key)))
  const pending = inbox.filter(({ key }) => seen.has(key))
  return [pending, seen.size - pending.length]
}

function GoneNotice({ gone }: { gone: number }): ReactElement | null {
  if (gone === 0) return null
  return <Notice tone="accent" message={`${counted(gone, 'request')} left the inbox meanwhile.`} />
}

export function AcceptAllSheet({ inbox, onClose }: Props): ReactElement {
  const [pending, gone] = useStillPending(inbox)
  const accepting = useAcceptAll(useQueueActions().sessionId)
  const singers = new Set(pending.map(({ singer }) => singer))

  function onSuccess(accepted: number): void {
    toast(describeAccepted(accepted))
    onClose()
  }

  return (
    <Sheet
      title="Accept the whole inbox?"
      subtitle={`From ${counted(singers.size, 'singer')}`}
      onClose={onClose}
    >
      <Text numberOfLines={8}>{[...singers].join(', ')}</Text>
      {!accepting.isPending && <GoneNotice gone={gone} />}
      {pending.length > 0 ? (
        <Submit
          label={`Accept all ${pending.length}`}
          write={accepting}
          onPress={() =>
            accepting.mutate(
              pending.map(({ request }) => request),
              { onSuccess },
            )
          }
        />
      ) : (
        <Button label="Done" look="secondary" onPress={onClose} />
      )}
    </Sheet>
  )
}

export function RejectManySheet({ inbox, onClose }: Props): ReactElement {
  const { sessionId } = useQueueActions()
  const [pending, gone] = useStillPending(inbox)
  const rejecting = useRejectMany()

  function onSuccess(rejected: number): void {
    toast(`${counted(rejected, 'request')} rejected`)
    onClose()
  }
  const choice = (label: string, newcomersOnly: boolean): ReactElement => (
    <Button
      label={label}
      look="danger"
      writes
      disabled={rejecting.isPending}
      busy={rejecting.isPending && rejecting.variables.newcomersOnly === newcomersOnly}
      onPress={() =>
        rejecting.mutate(
          { sessionId, requestIds: pending.map(({ key }) => key), newcomersOnly },
          { onSuccess },
        )
      }
    />
  )

  return (
    <Sheet title="Reject many requests?" onClose={onClose}>
      <Text color="dim">
        A new singer has nothing in your queue and has never sung with you. You can put a request
        back from Finished.
      </Text>
      {!rejecting.isPending && <GoneNotice gone={gone} />}
      <ErrorNotice error={rejecting.error} />
      {pending.length > 0 ? (
        <Column gap="sm">
          {choice('Reject new singers’ requests', true)}
          {choice(`Reject all ${pending.length}`, false)}
        </Column>
      ) : (
        <Button label="Done" look="secondary" onPress={onClose} />
      )}
    </Sheet>
  )
}
