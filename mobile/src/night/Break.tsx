import Coffee from 'lucide-react-native/icons/coffee'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeReturn, isStillAhead } from '@domain/on-stage'
import { describeInstant, MINUTE, SECOND, toInstant, type Instant } from '@domain/time'
import type { Session } from '@domain/venue'
import { describeMinutes } from '@domain/wording'
import { serverNow, useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { MinusPlus } from '@app/ui/kit/MinusPlus'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { useVenue } from '@app/venues/hooks'
import { useEndBreak, useSetBreak } from './hooks'

const STEP_MIN = 5
const USUAL_STEPS = 2
const MOST_STEPS = 12

function useBackAt(session: Session, endsAt: Instant): string {
  const venue = useVenue(session.venueId).data
  return describeInstant(endsAt, venue?.utcOffsetMin ?? session.closesUtcOffsetMin, venue)
}

/** Draws nothing unless a break is on. */
export function RunningBreak({ session }: { session: Session }): ReactElement | null {
  const now = useNow(SECOND)
  const { breakEndsAt } = session
  return isStillAhead(breakEndsAt, now) ? (
    <BreakControls session={session} endsAt={breakEndsAt} now={now} />
  ) : null
}

function BreakControls(props: { session: Session; endsAt: Instant; now: number }): ReactElement {
  const { session, endsAt, now } = props
  const extending = useSetBreak(session)
  const ending = useEndBreak(session)
  const action = { look: 'secondary', compact: true, writes: true, style: styles.grows } as const
  return (
    <Notice
      tone="accent"
      icon={Coffee}
      title={`On a break until ${useBackAt(session, endsAt)}`}
      message={describeReturn(endsAt, now)}
    >
      <Row gap="sm" wrap>
        <Button
          {...action}
          label={`Add ${STEP_MIN} min`}
          busy={extending.isPending}
          onPress={() => extending.mutate(toInstant(Date.parse(endsAt) + STEP_MIN * MINUTE))}
        />
        <Button
          {...action}
          label="End break"
          busy={ending.isPending}
          onPress={() => ending.mutate()}
        />
      </Row>
      <ErrorNotice error={ending.error ?? extending.error} />
    </Notice>
  )
}

const endAfter = (steps: number, now: number): Instant => toInstant(now + steps * STEP_MIN * MINUTE)

export function BreakSheet({
  session,
  onClose,
}: {
  session: Session
  onClose(): void
}): ReactElement {
  const [steps, setSteps] = useState(USUAL_STEPS)
  const starting = useSetBreak(session)
  const now = useNow(SECOND)
  const backAt = useBackAt(session, endAfter(steps, now))

  function content(): ReactElement {
    if (session.state !== 'open') return <Notice tone="accent" message="The night has closed." />
    if (isStillAhead(session.breakEndsAt, now) && !starting.isPending && !starting.isSuccess) {
      return <RunningBreak session={session} />
    }
    return (
      <>
        <MinusPlus
          value={steps}
          min={1}
          max={MOST_STEPS}
          lowerLabel="Shorter"
          raiseLabel="Longer"
          onChange={setSteps}
        >
          <Text kind="figure">{describeMinutes(steps * STEP_MIN)}</Text>
          <Text kind="detail" color="dim">{`Back at ${backAt}`}</Text>
        </MinusPlus>
        <Submit
          label="Start the break"
          write={starting}
          onPress={() => starting.mutate(endAfter(steps, serverNow()), { onSuccess: onClose })}
        />
      </>
    )
  }

  return (
    <Sheet title="Take a break" subtitle="Every phone and the TV will show it" onClose={onClose}>
      {content()}
    </Sheet>
  )
}

/** The break that is on, or the way to start one. */
export function BreakPanel({ session }: { session: Session }): ReactElement {
  const [isChoosing, setChoosing] = useState(false)
  const isOn = isStillAhead(session.breakEndsAt, useNow(SECOND))
  return (
    <>
      {isOn ? (
        <RunningBreak session={session} />
      ) : (
        <BreakButton onPress={() => setChoosing(true)} />
      )}
      {isChoosing && <BreakSheet session={session} onClose={() => setChoosing(false)} />}
    </>
  )
}

export function BreakButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Button label="Take a break" icon={Coffee} look="secondary" compact writes onPress={onPress} />
  )
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } })
