import MicVocal from 'lucide-react-native/icons/mic-vocal'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactElement } from 'react'
import { AccessibilityInfo, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Summons } from '@domain/call'
import { describeKey } from '@domain/key-change'
import { Overlay } from '../../platform/Overlay'
import { StatusBar } from '../../platform/status-bar'
import type { Alert } from '../../push/alert'
import { closeAlert } from '../../push/listening'
import { Button } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { Column } from '../kit/Stack'
import { Touchable } from '../kit/Touchable'
import { themed, useColors } from '../theme'
import { FIXED, OPACITY, RADIUS, SIZE, SPACE } from '../tokens'
import { AnswerButtons } from './AnswerButtons'

/** A thumb that was already on its way down must not answer for the singer. */
const DEAF_FOR_MS = 500
const SHORT_SCREEN = 700

export function UpNextAlert({ alert }: { alert: Alert }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const hasRoom = useWindowDimensions().height >= SHORT_SCREEN
  const [listening, setListening] = useState(false)
  const { key, title, body, summons } = alert
  const close = (): void => closeAlert(key)

  useEffect(() => {
    Keyboard.dismiss()
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`)
    const timer = setTimeout(() => setListening(true), DEAF_FOR_MS)
    return () => clearTimeout(timer)
  }, [title, body])

  return (
    <Overlay label={title} onClose={close}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.page}>
        <View style={[styles.spotlight, { paddingTop: insets.top }]}>
          <ScrollView style={styles.scroll} contentContainerStyle={styles.content} tabIndex={0}>
            {hasRoom && (
              <View style={styles.halo}>
                <View style={styles.ring} />
                <View style={styles.mic}>
                  <MicVocal size={SIZE.button} color={colors.accent} />
                </View>
              </View>
            )}
            <Column gap="xs">
              {summons && (
                <Copy kind="title" color="onAccent" centered>
                  {summons.singerName}
                </Copy>
              )}
              <Copy role="heading" aria-level={1} kind="hero" color="onAccent" centered>
                {title}
              </Copy>
            </Column>
            {summons ? (
              <CalledSong summons={summons} />
            ) : (
              <Copy kind="heading" color="onAccent" centered>
                {body}
              </Copy>
            )}
          </ScrollView>
          <Touchable
            aria-label="Close"
            onPress={close}
            style={[styles.close, { marginTop: insets.top }]}
          >
            <X size={SPACE.xl} color={colors.onAccent} />
          </Touchable>
        </View>
        <Column gap="sm" style={[styles.actions, { marginBottom: insets.bottom }]}>
          {summons ? (
            <AnswerButtons requestId={summons.requestId} onAnswered={close} />
          ) : (
            <Button label="Got it" onPress={close} />
          )}
        </Column>
        {!listening && <View style={styles.shield} />}
      </View>
    </Overlay>
  )
}

function CalledSong({ summons }: { summons: Summons }): ReactElement {
  const styles = useStyles()
  return (
    <Column style={styles.song}>
      <Column gap="hair">
        <Copy kind="title" color="onAccent" centered numberOfLines={3}>
          {summons.title}
        </Copy>
        <Copy color="onAccent" centered numberOfLines={2}>
          {summons.artist}
        </Copy>
      </Column>
      <View style={styles.key}>
        <Copy kind="heading" centered style={{ color: FIXED.cream }}>
          {describeKey(summons.keyChange)}
        </Copy>
      </View>
    </Column>
  )
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const

const useStyles = themed(colors => ({
  page: { flex: 1, backgroundColor: colors.ground },
  shield: FILL,
  spotlight: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: 2 * RADIUS.sheet,
    borderBottomRightRadius: 2 * RADIUS.sheet,
    backgroundColor: colors.accent,
  },
  // It takes the first focus, so that a key press meant for another screen answers nothing.
  scroll: { outlineStyle: 'solid', outlineWidth: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SIZE.target,
  },
  close: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { alignSelf: 'center', padding: SPACE.gutter },
  ring: {
    ...FILL,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED.cream,
    opacity: OPACITY.disabled,
  },
  mic: { padding: SPACE.xl, borderRadius: RADIUS.round, backgroundColor: FIXED.well },
  song: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  key: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED.well,
  },
  actions: { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center', padding: SPACE.gutter },
}))
