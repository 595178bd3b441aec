import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Tonight, Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { useOpenRequests } from '@app/night/hooks'
import { describeTonight, OBSTACLES, type TonightWording } from '@app/night/wording'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import type { Tone } from '@app/ui/theme'
import { TYPE } from '@app/ui/tokens'
import { OpenNightControls } from './OpenNightControls'

const TONES: Record<TonightWording['status'], Tone> = {
  'Requests open': 'success',
  'Last call': 'accent',
  Scheduled: 'neutral',
  Closed: 'neutral',
}

interface Props {
  venue: Venue
  tonight: Tonight
  /** Of the main button, which gives way to an unfinished step of setting up. */
  look: 'primary' | 'secondary'
}

export function TonightCard({ venue, tonight, look }: Props): ReactElement {
  const navigation = useNavigation()
  const open = useOpenRequests(venue.id)
  const now = useNow(SECOND)
  const { session, counts, opening, reopening } = tonight
  const obstacle = tonight.obstacle && OBSTACLES[tonight.obstacle]
  const { status, headline, detail, elapsed } = describeTonight(tonight, venue, now)
  return (
    <Card role="group" aria-label="Tonight">
      <Row role="status">
        <Pill label={status} tone={TONES[status]} />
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
        <OpenNightControls session={session} tonight={tonight} look={look} now={now} />
      ) : (
        <>
          {obstacle && (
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
          {reopening && opening?.kind === 'slot' && (
            <Button
              label={`Start a new night, until ${opening.closes}`}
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
