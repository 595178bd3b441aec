import { useState, type ReactElement } from 'react'
import { isWaiting, MAX_NOTE_LENGTH } from '@domain/request'
import { useQueueActions } from '@app/queue/actions'
import type { CurrentItem } from '@app/queue/board'
import { changeStatus } from '@app/queue/changes'
import { ItemSheet } from '@app/queue/Item'
import { REJECT_REASONS, whyOver } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { TogglePill } from '@app/ui/kit/Pill'
import { Row } from '@app/ui/kit/Stack'

export function RejectSheet({
  item,
  onClose,
}: {
  item: CurrentItem
  onClose(): void
}): ReactElement {
  const { perform } = useQueueActions()
  const [reason, setReason] = useState('')
  const [sending, setSending] = useState(false)
  const [error, setError] = useState<Error | null>(null)

  // The sheet waits for the answer, so that a refusal does not cost the typed reason.
  function reject(): void {
    if (sending) return
    setSending(true)
    perform(changeStatus(item, 'rejected', reason.trim() || undefined), setError)
      .then(onClose, setError)
      .finally(() => setSending(false))
  }

  const title = `Reject ${item.singer}’s request`
  if (!sending && (item.isGone || !isWaiting(item.request.status))) {
    const called = {
      title: 'Up next',
      message: 'They have been called, so it is too late to reject this.',
    }
    return (
      <ItemSheet title={title} item={item} onClose={onClose}>
        <Notice tone="accent" {...(whyOver(item) ?? called)} />
        <Button label="Done" look="secondary" onPress={onClose} />
      </ItemSheet>
    )
  }
  return (
    <ItemSheet
      title={title}
      item={item}
      unsaved={reason.trim() !== '' && !REJECT_REASONS.includes(reason)}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        {REJECT_REASONS.map(preset => (
          <TogglePill
            key={preset}
            label={preset}
            on={reason === preset}
            onPress={() => setReason(reason === preset ? '' : preset)}
          />
        ))}
      </Row>
      <Field
        label="Reason"
        hint="Optional. The singer sees it."
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={reject}
        returnKeyType="send"
        maxLength={MAX_NOTE_LENGTH}
        counted
      />
      <ErrorNotice error={error} />
      <Button label="Reject request" look="danger" writes busy={sending} onPress={reject} />
    </ItemSheet>
  )
}
