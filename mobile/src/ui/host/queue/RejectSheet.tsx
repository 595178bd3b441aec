import { useState, type ReactElement } from 'react'
import { isWaiting, MAX_NOTE_LENGTH } from '@domain/request'
import { Button } from '../../kit/Button'
import { Field } from '../../kit/Field'
import { ErrorNotice, Notice } from '../../kit/Notice'
import { TogglePill } from '../../kit/Pill'
import { Row } from '../../kit/Stack'
import { useQueueActions } from './actions'
import type { FollowedSlip } from './board'
import { become, REJECT_REASONS, whyOver } from './queue-copy'
import { SlipSheet } from './SlipSheet'

export function RejectSheet({
  slip,
  onClose,
}: {
  slip: FollowedSlip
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
    perform(become(slip, 'rejected', reason.trim() || undefined), setError)
      .then(onClose, setError)
      .finally(() => setSending(false))
  }

  const title = `Reject ${slip.singer}’s request`
  if (!sending && (slip.isGone || !isWaiting(slip.request.status))) {
    const called = {
      title: 'Up next',
      message: 'They have been called, so it is too late to reject this.',
    }
    return (
      <SlipSheet title={title} slip={slip} onClose={onClose}>
        <Notice tone="accent" {...(whyOver(slip) ?? called)} />
        <Button label="Done" look="secondary" onPress={onClose} />
      </SlipSheet>
    )
  }
  return (
    <SlipSheet
      title={title}
      slip={slip}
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
    </SlipSheet>
  )
}
