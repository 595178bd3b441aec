import type { ReactElement } from 'react'
import type { CallAnswer } from '@domain/request'
import { useAnswerCall } from '../../api/hooks/alerts'
import { useOnline } from '../../state/connection'
import { Button } from '../kit/Button'
import { ErrorNotice, Notice } from '../kit/Notice'
import { toast } from '../kit/Toast'

const TOLD: Record<CallAnswer, string> = {
  coming: 'The host knows you are coming',
  declined: "The host knows you can't make it",
}

interface Props {
  requestId: string
  onAnswered?(): void
}

export function AnswerButtons({ requestId, onAnswered }: Props): ReactElement {
  const online = useOnline()
  const answering = useAnswerCall(requestId)
  const sending = answering.isPending ? answering.variables : null
  const send = (answer: CallAnswer): void =>
    void answering.mutateAsync(answer).then(
      () => {
        toast(TOLD[answer])
        onAnswered?.()
      },
      () => undefined,
    )
  return (
    <>
      {online ? (
        <ErrorNotice error={answering.error} />
      ) : (
        <Notice tone="danger" message="You are offline, so just head for the stage." />
      )}
      <Button
        label="On my way"
        writes
        busy={sending === 'coming'}
        disabled={answering.isPending}
        onPress={() => send('coming')}
      />
      <Button
        label="Can't make it"
        look="secondary"
        writes
        busy={sending === 'declined'}
        disabled={answering.isPending}
        onPress={() => send('declined')}
      />
    </>
  )
}
