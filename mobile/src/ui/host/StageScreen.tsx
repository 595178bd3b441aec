import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { isGone } from '../../api/declare-query'
import { useStage } from '../../api/hooks/stage'
import { useKeepAwake } from '../../platform/keep-awake'
import { StatusBar } from '../../platform/status-bar'
import { NIGHT, NightCopy } from '../alerts/NightCopy'
import { Glow } from '../kit/Glow'
import type { ScreenProps } from '../shell/routes'
import { SPACE, STAGE } from '../tokens'
import { StageBoard } from './stage/StageBoard'
import { StageMessage } from './stage/StageText'

export default function StageScreen({ route }: ScreenProps<'Stage'>): ReactElement {
  const { data, error } = useStage(route.params.stageKey)
  const { width, height } = useWindowDimensions()
  const scale = Math.min(width / STAGE.width, height / STAGE.height)
  const screen = useKeepAwake()

  function content(): ReactElement {
    if (isGone(error)) {
      return (
        <StageMessage
          title="This stage link is no longer valid"
          message="The host can make a new one on the Dashboard."
        />
      )
    }
    if (data) return <StageBoard stage={data} isStale={error !== null} />
    return <StageMessage title="Connecting…" message={error?.message ?? ''} />
  }

  return (
    <View role="main" style={styles.page}>
      <StatusBar hidden />
      <Glow color={NIGHT.glow} />
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{content()}</View>
      {screen === 'needsTap' && (
        <NightCopy kind="detail" color="dim" centered style={styles.hint}>
          Tap or press a key to keep this screen on.
        </NightCopy>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: NIGHT.ground,
  },
  hint: { position: 'absolute', bottom: SPACE.xs },
  canvas: {
    position: 'absolute',
    width: STAGE.width,
    height: STAGE.height,
    padding: STAGE.margin,
  },
})
