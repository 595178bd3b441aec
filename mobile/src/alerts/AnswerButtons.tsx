import type { ReactElement } from 'react'
import { stillRings } from '@domain/call'
import type { CallAnswer, SongRequest } from '@domain/request'
import { useOnline } from '@app/api/online'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Column } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'
import { useAnswerCall, usePush } from './hooks'

const ANSWERS: Record<CallAnswer, { first: string; changed: string; told: string }> = {
  coming: {
    first: 'On my way',
    changed: 'I can make it after all',
    told: 'The host knows you are coming',
  },
  declined: {
    first: "Can't make it",
    changed: "I can't make it after all",
    told: "The host knows you can't make it",
  },
}

interface Props {
  requestId: string
  /** The answer that the host has now. Only the other one is offered. */
  given?: CallAnswer | null
  onAnswered?(answer: CallAnswer): void
}

export function AnswerButtons({ requestId, given, onAnswered }: Props): ReactElement {
  const online = useOnline()
  const answering = useAnswerCall(requestId)
  const send = (answer: CallAnswer): void =>
    void answering.mutateAsync(answer).then(
      () => {
        toast(ANSWERS[answer].told)
        onAnswered?.(answer)
      },
      () => undefined,
    )
  const offered = (['coming', 'declined'] as const).filter(answer => answer !== given)
  return (
    <Column gap="sm">
      {online ? (
        <ErrorNotice error={answering.error} />
      ) : (
        !given && <Notice tone="danger" message="You are offline, so just head for the stage." />
      )}
      {offered.map(answer => (
        <Button
          key={answer}
          label={given ? ANSWERS[answer].changed : ANSWERS[answer].first}
          look={answer === 'coming' && !given ? 'primary' : 'secondary'}
          compact={Boolean(given)}
          writes
          busy={answering.isPending && answering.variables === answer}
          disabled={answering.isPending}
          onPress={() => send(answer)}
        />
      ))}
    </Column>
  )
}

/** Wherever a called request is shown, its singer can answer, or change their answer. */
export function CallAnswerButtons(props: {
  request: SongRequest
  now: number
}): ReactElement | null {
  const { id, status, call } = props.request
  const isRinging = usePush(push => push.alerts.some(alert => alert.summons?.requestId === id))
  if (status !== 'upnext' || !call || isRinging || !stillRings(call, props.now)) return null
  return <AnswerButtons key={call.calledAt} requestId={id} given={call.answer} />
}
