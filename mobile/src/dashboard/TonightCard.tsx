import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { describeTime, SECOND } from '@domain/time'
import type { Session, Tonight, Venue } from '@domain/venue'
import { useAccount } from '@app/api/current-account'
import { useNow } from '@app/lib/clock'
import { BreakPanel } from '@app/night/Break'
import { ClosingSoonNotice, ExtendButton } from '@app/night/Closing'
import { useCloseSession, useLastCall, useOpenRequests } from '@app/night/hooks'
import {
  closingQuestion,
  closingWarning,
  describeTonight,
  OBSTACLES,
  TONIGHT_STATUSES,
} from '@app/night/wording'
import { RestoreOffer } from '@app/queue/RestoreOffer'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useChoose } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'
import { TYPE } from '@app/ui/tokens'

interface Props {
  venue: Venue
  tonight: Tonight
  /** Of the main button, which gives way to an unfinished step of setting up. */
  look: 'primary' | 'secondary'
}

export function TonightCard({ venue, tonight, look }: Props): ReactElement {
  const navigation = useNavigation()
  const open = useOpenRequests(venue.id)
  const isHelper = useAccount(account => account.user?.helpsAt?.includes(venue.id))
  const now = useNow(SECOND)
  const { session, counts, opening, reopening } = tonight
  const obstacle = tonight.obstacle && OBSTACLES[tonight.obstacle]
  const { status, headline, detail, elapsed } = describeTonight(tonight, venue, now)
  return (
    <Card role="group" aria-label="Tonight">
      <Row role="status">
        <Pill {...TONIGHT_STATUSES[status]} />
      </Row>
      <Column gap="xs">
        <Text kind="display" style={{ fontVariant: TYPE.figure.fontVariant }}>
          {headline}
        </Text>
        {detail !== '' && (
          <Text kind="detail" color="dim">
            {detail}
          </Text>
        )}
      </Column>
      {elapsed !== undefined && <ProgressRail label="The night so far" done={elapsed} />}
      {session && (
        <Row wrap>
          <Count label="Pending" count={counts.pending} urgent />
          <Count label="In the queue" count={counts.accepted + counts.upnext} />
          <Count label="Sung" count={counts.sung} />
        </Row>
      )}
      {session?.state === 'open' ? (
        // The key ends a question about one session when the day's next takes its place.
        <OpenNightControls
          key={session.id}
          venue={venue}
          session={session}
          tonight={tonight}
          look={look}
          now={now}
        />
      ) : (
        <>
          {obstacle && isHelper && (
            <Notice
              tone="danger"
              message={`Requests cannot open here for now. Ask ${venue.hostName} to check the venue and their plan.`}
            />
          )}
          {obstacle && !isHelper && (
            <Notice tone="danger" message={obstacle.reason}>
              <Button
                label={obstacle.remedy.label}
                look="secondary"
                compact
                onPress={() => navigation.navigate(obstacle.remedy.screen)}
              />
            </Notice>
          )}
          <Submit
            label="Open requests"
            look={look}
            disabled={obstacle !== null}
            write={open}
            onPress={() => open.mutate(session && reopening ? session.id : null)}
          />
          {reopening && opening?.kind === 'slot' && opening.closes && (
            <Button
              label={`Start a new night, until ${describeTime(opening.closes, venue)}`}
              look="quiet"
              compact
              writes
              disabled={open.isPending}
              onPress={() => open.mutate(null)}
            />
          )}
        </>
      )}
    </Card>
  )
}

function Count(props: { label: string; count: number; urgent?: boolean }): ReactElement {
  return (
    <Column gap="hair" accessible style={{ flexGrow: 1 }}>
      <Text kind="figure" color={props.urgent && props.count > 0 ? 'accentText' : 'text'}>
        {props.count}
      </Text>
      <Text kind="tag" color="dim">
        {props.label}
      </Text>
    </Column>
  )
}

const CLOSE = { label: 'Close now', value: 'close', look: 'danger' } as const
const LAST_CALL = { label: 'Last call instead', value: 'lastCall', look: 'primary' } as const

interface ControlsProps {
  venue: Venue
  session: Session
  tonight: Tonight
  look: 'primary' | 'secondary'
  now: number
}

export function OpenNightControls({
  venue,
  session,
  tonight,
  look,
  now,
}: ControlsProps): ReactElement {
  const navigation = useNavigation()
  const lastCall = useLastCall(session)
  const close = useCloseSession(session)
  const closingSoon = closingWarning(session, now) !== null

  const ask = useChoose(
    {
      title: 'Close requests?',
      message: closingQuestion(tonight, session, venue),
      cancelLabel: 'Stay open',
    },
    session.lastCall ? [CLOSE] : [LAST_CALL, CLOSE],
  )

  async function askToClose(): Promise<void> {
    const choice = await ask()
    if (choice === 'close') close.mutate()
    if (choice === 'lastCall') lastCall.mutate(true)
  }

  return (
    <>
      <ClosingSoonNotice session={session} />
      {tonight.restorable > 0 && <RestoreOffer session={session} />}
      <Button
        label="Go to the queue"
        look={closingSoon ? 'secondary' : look}
        onPress={() => navigation.navigate('Queue', { venueId: session.venueId })}
      />
      <SwitchRow
        label="Last call"
        detail="Stops new requests. The queue goes on."
        on={session.lastCall}
        writes
        disabled={lastCall.isPending}
        onChange={lastCall.mutate}
      />
      <ErrorNotice error={close.error ?? lastCall.error} />
      <BreakPanel session={session} />
      <Row gap="sm" wrap style={{ alignItems: 'flex-start' }}>
        {!closingSoon && (
          <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
            <ExtendButton session={session} look="secondary" />
          </Column>
        )}
        <Button
          label="Close requests"
          look="danger"
          compact
          writes
          busy={close.isPending}
          onPress={askToClose}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  )
}
