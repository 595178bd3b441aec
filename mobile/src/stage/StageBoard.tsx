import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { venueLink } from '@domain/links'
import { isStillAhead } from '@domain/on-stage'
import { shortAddress } from '@domain/poster'
import { whoSings, STAGE_ROWS, type Stage, type StageTurn } from '@domain/stage'
import { SECOND } from '@domain/time'
import { describeWait } from '@domain/wait'
import { useAccount } from '@app/api/current-account'
import { useShortCode } from '@app/connect/hooks'
import { useSharedAddress } from '@app/connect/shared-address'
import { useNow } from '@app/lib/clock'
import { Logo } from '@app/ui/kit/Logo'
import { QrCode } from '@app/ui/kit/QrCode'
import { Column, Row } from '@app/ui/kit/Stack'
import { DARK } from '@app/ui/kit/Text'
import { RADIUS, SPACE, STAGE } from '@app/ui/tokens'
import { FollowingTurn, MainTurn, OnBreak } from './Headlines'
import { PADDING, StageMessage, StageText } from './StageText'
import { describeNoQueue } from './wording'

const CODE_SIZE = STAGE.side - 2 * PADDING
/** About as much of the house rules as takes the room of one singer's row. */
const RULES_A_ROW = 150
const ROWS_FOR_FOLLOWING_TURN = 2

export function StageBoard({ stage, isStale }: { stage: Stage; isStale: boolean }): ReactElement {
  const { up, houseRules = '' } = stage
  const now = useNow(5 * SECOND)
  const singing = isStillAhead(stage.singingUntil, now) && stage.singing
  const breakEndsAt = isStillAhead(stage.breakEndsAt, now) && stage.breakEndsAt
  const following = (singing || breakEndsAt) && up
  const rowsTaken =
    Math.ceil(houseRules.length / RULES_A_ROW) + (following ? ROWS_FOR_FOLLOWING_TURN : 0)
  const next = stage.next.slice(0, STAGE_ROWS - rowsTaken)
  const later = stage.later + stage.next.length - next.length
  return (
    <Row style={styles.board}>
      <Column grow gap="xl">
        {singing && <MainTurn label="Singing now" turn={singing} />}
        {breakEndsAt && <OnBreak endsAt={breakEndsAt} now={now} />}
        {following ? (
          <FollowingTurn
            label={breakEndsAt ? 'First after the break' : 'Up next'}
            turn={following}
          />
        ) : (
          up && <MainTurn label="Up next" turn={up} />
        )}
        {next.length > 0 ? (
          <Column gap="hair">
            <Row style={styles.spread}>
              <StageText size="small" kind="section" color="dim" role="heading" aria-level={2}>
                Coming up
              </StageText>
              <StageText size="small" color="dim">
                {later > 0 ? `and ${later} more` : ''}
              </StageText>
            </Row>
            {next.map((turn, index) => (
              <ComingUp key={index} turn={turn} position={index + 1} now={now} />
            ))}
          </Column>
        ) : (
          <StageMessage {...describeNoQueue(stage, now)} />
        )}
        {houseRules !== '' && (
          <StageText size="small" numberOfLines={5} style={styles.rules}>
            {houseRules.split('\n').join('  ·  ')}
          </StageText>
        )}
      </Column>
      <JoinPanel stage={stage} isStale={isStale} />
    </Row>
  )
}

function ComingUp(props: { turn: StageTurn; position: number; now: number }): ReactElement {
  return (
    <Row gap="xl" style={styles.row}>
      <StageText size="body" kind="figure" color="accentText" style={styles.whole}>
        {props.position}
      </StageText>
      <StageText size="heading" kind="title" style={styles.singer}>
        {whoSings(props.turn)}
      </StageText>
      <StageText size="body" color="dim" style={styles.song}>
        {props.turn.title}
      </StageText>
      <StageText size="small" kind="strong" color="accentText" style={styles.whole}>
        {describeWait(props.turn, props.now)}
      </StageText>
    </Row>
  )
}

function JoinPanel({ stage, isStale }: { stage: Stage; isStale: boolean }): ReactElement {
  const address = useSharedAddress()
  return (
    <Column gap="xl" style={styles.joinPanel}>
      <Column gap="lg" style={styles.centred}>
        <Logo size={STAGE.margin} />
        <StageText
          size="body"
          kind="title"
          role="heading"
          aria-level={1}
          centered
          numberOfLines={3}
        >
          {stage.venueName}
        </StageText>
      </Column>
      {address?.url ? (
        <QrCode
          text={venueLink(address.url, stage.venueId)}
          label="QR code that opens the songbook"
          size={CODE_SIZE}
        />
      ) : (
        <View style={styles.noCode}>
          {address && <OwnComputerAddress venueId={stage.venueId} />}
        </View>
      )}
      <Column gap="sm">
        <StageText size="heading" kind="title" color="accentText" centered>
          {stage.takingRequests && address?.url !== null ? 'Scan to sing' : 'The songbook'}
        </StageText>
        <StageText size="small" color={isStale ? 'danger' : 'dim'} centered numberOfLines={2}>
          {isStale
            ? 'Offline. This list may be out of date.'
            : stage.takingRequests
              ? 'No app needed'
              : 'No new requests for now'}
        </StageText>
      </Column>
    </Column>
  )
}

function OwnComputerAddress({ venueId }: { venueId: string }): ReactElement {
  const serverUrl = useAccount(account => account.serverUrl)
  const shortCode = useShortCode(venueId)
  return (
    <Column gap="lg">
      <StageText size="small" color="dim" centered numberOfLines={4}>
        Phones cannot reach this server yet. On this computer only, open:
      </StageText>
      <StageText size="small" kind="strong" centered numberOfLines={4}>
        {shortCode ? shortAddress(serverUrl, shortCode) : venueLink(serverUrl, venueId)}
      </StageText>
    </Column>
  )
}

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'stretch', gap: STAGE.margin },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center' },
  row: { paddingVertical: SPACE.lg, borderBottomWidth: 2, borderColor: DARK.hairline },
  rules: {
    marginTop: 'auto',
    paddingLeft: SPACE.xl,
    borderLeftWidth: SPACE.xs,
    borderColor: DARK.accent,
  },
  noCode: { height: CODE_SIZE, justifyContent: 'center' },
  whole: { flexShrink: 0 },
  singer: { maxWidth: '45%' },
  song: { flex: 1 },
  joinPanel: {
    width: STAGE.side,
    justifyContent: 'space-evenly',
    padding: PADDING,
    borderRadius: 2 * RADIUS.sheet,
    backgroundColor: DARK.panel,
  },
})
