import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Tonight, Venue } from '@domain/venue'
import { useOpenRequests } from '../../../api/hooks/sessions'
import { useNow } from '../../../state/clock'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { Notice } from '../../kit/Notice'
import { Pill } from '../../kit/Pill'
import { ProgressRail } from '../../kit/ProgressRail'
import { Column, Row } from '../../kit/Stack'
import { Submit } from '../../kit/Submit'
import type { Tone } from '../../theme'
import { TYPE } from '../../tokens'
import { OpenNightControls } from './OpenNightControls'
import { describeTonight, OBSTACLES, type TonightCopy } from './tonight'

const TONES: Record<TonightCopy['status'], Tone> = {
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
        <Copy kind="display" style={{ fontVariant: TYPE.figure.fontVariant }}>
          {headline}
        </Copy>
        {detail !== '' && (
          <Copy kind="detail" color="dim">
            {detail}
          </Copy>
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
                label={obstacle.cure.label}
                look="secondary"
                compact
                onPress={() => navigation.navigate(obstacle.cure.screen)}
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
      <Copy kind="figure" color={props.urgent && props.count > 0 ? 'accentText' : 'text'}>
        {props.count}
      </Copy>
      <Copy kind="tag" color="dim">
        {props.label}
      </Copy>
    </Column>
  )
}
