import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { isGone } from '@app/api/declare-query'
import { useKeepAwake } from '@app/platform/keep-awake'
import { StatusBar } from '@app/platform/status-bar'
import { Glow } from '@app/ui/kit/Glow'
import { DARK, DarkText } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SPACE, STAGE } from '@app/ui/tokens'
import { useStage } from './hooks'
import { StageBoard } from './StageBoard'
import { StageMessage } from './StageText'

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
      <Glow color={DARK.glow} />
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{content()}</View>
      {screen === 'needsTap' && (
        <DarkText kind="detail" color="dim" centered style={styles.hint}>
          Tap or press a key to keep this screen on.
        </DarkText>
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
    backgroundColor: DARK.ground,
  },
  hint: { position: 'absolute', bottom: SPACE.xs },
  canvas: {
    position: 'absolute',
    width: STAGE.width,
    height: STAGE.height,
    padding: STAGE.margin,
  },
})
