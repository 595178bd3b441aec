import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeReturn } from '@domain/on-stage'
import { whoSings, type StageTurn } from '@domain/stage'
import type { Instant } from '@domain/time'
import { Column, Row } from '@app/ui/kit/Stack'
import { DARK } from '@app/ui/kit/Text'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { PADDING, StageText } from './StageText'

const LONG_NAME = 16

export function MainTurn({ label, turn }: { label: string; turn: StageTurn }): ReactElement {
  const singers = whoSings(turn)
  return (
    <View role="status" style={[styles.card, styles.amber]}>
      <StageText size="small" kind="section" color="onAccent">
        {label}
      </StageText>
      <StageText size={singers.length > LONG_NAME ? 'title' : 'name'} kind="hero" color="onAccent">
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

export function OnBreak({ endsAt, now }: { endsAt: Instant; now: number }): ReactElement {
  return (
    <View role="status" style={[styles.card, styles.quiet]}>
      <StageText size="small" kind="section" color="accentText">
        On a break
      </StageText>
      <StageText size="name" kind="hero">
        {describeReturn(endsAt, now)}
      </StageText>
    </View>
  )
}

/** Whoever has been called, under the song or the break that they follow. */
export function FollowingTurn({ label, turn }: { label: string; turn: StageTurn }): ReactElement {
  return (
    <Column gap="hair" role="status" style={[styles.card, styles.outlined]}>
      <StageText size="small" kind="section" color="accentText">
        {label}
      </StageText>
      <Row gap="xl">
        <StageText size="title" kind="hero" style={styles.singer}>
          {whoSings(turn)}
        </StageText>
        <StageText size="body" color="dim" style={styles.song}>
          {turn.title}
        </StageText>
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  card: { padding: PADDING, borderRadius: 2 * RADIUS.sheet },
  amber: { backgroundColor: DARK.accent },
  quiet: { backgroundColor: DARK.panel },
  outlined: { paddingVertical: SPACE.lg, borderWidth: SPACE.xs, borderColor: DARK.accent },
  singer: { maxWidth: '65%' },
  song: { flex: 1 },
})
