import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { venueLink } from '@domain/links'
import { singersOf } from '@domain/partner'
import { STAGE_ROWS, type Stage, type StageTurn } from '@domain/stage'
import { SECOND } from '@domain/time'
import { describeWait } from '@domain/wait'
import { useSharedAddress } from '@app/connect/shared-address'
import { useNow } from '@app/lib/clock'
import { Logo } from '@app/ui/kit/Logo'
import { QrCode } from '@app/ui/kit/QrCode'
import { Column, Row } from '@app/ui/kit/Stack'
import { DARK, DarkText } from '@app/ui/kit/Text'
import { RADIUS, SPACE, STAGE } from '@app/ui/tokens'

const PADDING = 2 * SPACE.gutter
const CODE_SIZE = STAGE.side - 2 * PADDING
const LONG_NAME = 16
/** About as much of the house rules as takes the room of one singer's row. */
const RULES_A_ROW = 150

export function StageBoard({ stage, isStale }: { stage: Stage; isStale: boolean }): ReactElement {
  const { up, takingRequests, houseRules = '' } = stage
  const next = stage.next.slice(0, STAGE_ROWS - Math.ceil(houseRules.length / RULES_A_ROW))
  const later = stage.later + stage.next.length - next.length
  const now = useNow(15 * SECOND)
  return (
    <Row style={styles.board}>
      <Column grow gap="xl">
        {up && <NowUp turn={up} />}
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
        ) : takingRequests ? (
          <StageMessage title="The queue is empty" message="Scan the code, and the mic is yours." />
        ) : (
          <StageMessage title="Requests are closed" message="Pick a song for next time." />
        )}
        {houseRules !== '' && (
          <StageText size="small" numberOfLines={5} style={styles.rules}>
            {houseRules.split('\n').join('  ·  ')}
          </StageText>
        )}
      </Column>
      <VenuePreview stage={stage} isStale={isStale} />
    </Row>
  )
}

function NowUp({ turn }: { turn: StageTurn }): ReactElement {
  const singers = singersOf(turn.singerName, turn.partnerName)
  const isLong = singers.length > LONG_NAME
  return (
    <View role="status" style={styles.nowUp}>
      <StageText size="small" kind="section" color="onAccent">
        Up next
      </StageText>
      <StageText size={isLong ? 'title' : 'name'} kind="hero" color="onAccent">
        {singers}
      </StageText>
      <StageText size="heading" kind="heading" color="onAccent">
        {turn.title}
      </StageText>
      <StageText size="body" color="onAccent">
        {turn.artist}
      </StageText>
    </View>
  )
}

function ComingUp(props: { turn: StageTurn; position: number; now: number }): ReactElement {
  const { singerName, partnerName, title } = props.turn
  return (
    <Row gap="xl" style={styles.row}>
      <StageText size="body" kind="figure" color="accentText" style={styles.whole}>
        {props.position}
      </StageText>
      <StageText size="heading" kind="title" style={styles.singer}>
        {singersOf(singerName, partnerName)}
      </StageText>
      <StageText size="body" color="dim" style={styles.song}>
        {title}
      </StageText>
      <StageText size="small" kind="strong" color="accentText" style={styles.whole}>
        {describeWait(props.turn, props.now)}
      </StageText>
    </Row>
  )
}

function VenuePreview({ stage, isStale }: { stage: Stage; isStale: boolean }): ReactElement {
  const address = useSharedAddress()
  return (
    <Column gap="xl" style={styles.invitation}>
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
          {address && (
            <StageText size="small" color="dim" centered numberOfLines={6}>
              Phones cannot reach this server yet. Connect phones, on the Dashboard, says what to
              do.
            </StageText>
          )}
        </View>
      )}
      <Column gap="sm">
        <StageText size="heading" kind="title" color="accentText" centered>
          {stage.takingRequests ? 'Scan to sing' : 'The songbook'}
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

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'stretch', gap: STAGE.margin },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center' },
  nowUp: { padding: PADDING, borderRadius: 2 * RADIUS.sheet, backgroundColor: DARK.accent },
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
  invitation: {
    width: STAGE.side,
    justifyContent: 'space-evenly',
    padding: PADDING,
    borderRadius: 2 * RADIUS.sheet,
    backgroundColor: DARK.panel,
  },
})

interface TextProps extends ComponentProps<typeof DarkText> {
  size: keyof typeof STAGE.text
}

/** One line, unless told otherwise: a TV cannot be scrolled. */
export function StageText({ size, style, ...text }: TextProps): ReactElement {
  const fontSize = STAGE.text[size]
  return (
    <DarkText
      numberOfLines={1}
      allowFontScaling={false}
      {...text}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.25) }, style]}
    />
  )
}

export function StageMessage({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column grow gap="gutter" style={{ justifyContent: 'center' }}>
      <StageText size="title" kind="title" centered>
        {title}
      </StageText>
      <StageText size="body" color="dim" centered numberOfLines={2}>
        {message}
      </StageText>
    </Column>
  )
}
