import Coffee from 'lucide-react-native/icons/coffee'
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeBreakUntil, describeReturn, isStillAhead } from '@domain/on-stage'
import { describeInstant, MINUTE, SECOND, toInstant, type Instant } from '@domain/time'
import type { Session } from '@domain/venue'
import { describeMinutes } from '@domain/wording'
import { serverNow, useNow } from '@app/lib/clock'
import { useLatest } from '@app/lib/use-latest'
import { Button, IconButton } from '@app/ui/kit/Button'
import { MinusPlus } from '@app/ui/kit/MinusPlus'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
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
function RunningBreak({ session }: { session: Session }): ReactElement | null {
  const now = useNow(SECOND)
  const { breakEndsAt } = session
  return isStillAhead(breakEndsAt, now) ? (
    <BreakControls session={session} endsAt={breakEndsAt} now={now} />
  ) : null
}

function BreakControls(props: { session: Session; endsAt: Instant; now: number }): ReactElement {
  const { session, endsAt, now } = props
  const backAt = useBackAt(session, endsAt)
  const extending = useSetBreak(session)
  const ending = useEndBreak(session)
  const action = { look: 'secondary', compact: true, writes: true, style: styles.grows } as const
  return (
    <Notice
      tone="accent"
      icon={Coffee}
      title={describeBreakUntil(backAt)}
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

/** The break in one row, for under the queue. It draws nothing unless one is on. */
export function BreakStrip(props: { session: Session; onMore(): void }): ReactElement | null {
  const now = useNow(SECOND)
  const { breakEndsAt } = props.session
  return isStillAhead(breakEndsAt, now) ? <Strip {...props} endsAt={breakEndsAt} now={now} /> : null
}

function Strip(props: {
  session: Session
  endsAt: Instant
  now: number
  onMore(): void
}): ReactElement {
  const { session, endsAt, now, onMore } = props
  const colors = useColors()
  const backAt = useBackAt(session, endsAt)
  return (
    <Row gap="hair" style={[styles.strip, { backgroundColor: colors.accentTint }]}>
      <Coffee size={SIZE.icon} color={colors.accentText} style={styles.icon} />
      <Column gap="hair" grow>
        <Text kind="strong" role="status" numberOfLines={1}>
          {describeBreakUntil(backAt)}
        </Text>
        <Text kind="detail" numberOfLines={1}>
          {describeReturn(endsAt, now)}
        </Text>
      </Column>
      <IconButton label="End or lengthen the break" icon={Ellipsis} look="bare" onPress={onMore} />
    </Row>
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
  const isOn = isStillAhead(session.breakEndsAt, now)
  // Opened on a running break, it goes when that ends, rather than offer another.
  const [wasOn] = useState(isOn)
  const close = useLatest(onClose)
  useEffect(() => {
    if (wasOn && !isOn) close.current()
  }, [wasOn, isOn, close])

  function content(): ReactElement {
    if (session.state !== 'open') return <Notice tone="accent" message="The night has closed." />
    if ((isOn || wasOn) && !starting.isPending && !starting.isSuccess) {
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
    <Sheet
      title={wasOn ? 'The break' : 'Take a break'}
      subtitle="Phones and the TV show it"
      onClose={onClose}
    >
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

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  strip: { paddingLeft: SPACE.md, paddingVertical: SPACE.hair, borderRadius: RADIUS.card },
  icon: { flexShrink: 0, marginRight: SPACE.sm },
})
