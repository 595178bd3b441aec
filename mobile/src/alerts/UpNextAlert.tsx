import MicVocal from 'lucide-react-native/icons/mic-vocal'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactElement } from 'react'
import { AccessibilityInfo, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { CallDetails } from '@domain/call'
import { describeKey } from '@domain/key-change'
import { singersOf } from '@domain/partner'
import type { Alert } from '@app/platform/alert-device'
import { StatusBar } from '@app/platform/status-bar'
import { Button } from '@app/ui/kit/Button'
import { Overlay } from '@app/ui/kit/Overlay'
import { Column } from '@app/ui/kit/Stack'
import { GUARD_MS } from '@app/ui/kit/tap-guard'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { FIXED, OPACITY, RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { AnswerButtons } from './AnswerButtons'
import { offerToStepBack } from './DeclinedCall'
import { closeAlert } from './listening'
import { WhenWanted } from './WhenWanted'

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
    const timer = setTimeout(() => setListening(true), GUARD_MS)
    return () => clearTimeout(timer)
  }, [title, body])

  return (
    <Overlay label={title} onClose={close}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.page}>
        <View style={[styles.spotlight, { paddingTop: insets.top }]}>
          <ScrollView
            style={styles.scroll}
            contentContainerStyle={[styles.content, !hasRoom && styles.tight]}
            tabIndex={0}
          >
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
                <Text
                  kind={hasRoom ? 'title' : 'heading'}
                  color="onAccent"
                  centered
                  style={styles.singer}
                >
                  {singersOf(summons.singerName, summons.partnerName)}
                </Text>
              )}
              <Text role="heading" aria-level={1} kind="hero" color="onAccent" centered>
                {title}
              </Text>
              {summons && <WhenWanted summons={summons} />}
            </Column>
            {summons ? (
              <CalledSong summons={summons} hasRoom={hasRoom} />
            ) : (
              <Text kind="heading" color="onAccent" centered>
                {body}
              </Text>
            )}
          </ScrollView>
          {/* Outside what scrolls, so that no title can push it out of sight. */}
          {summons && (
            <View style={styles.key}>
              <Text kind="heading" centered style={{ color: FIXED.cream }}>
                {describeKey(summons.keyChange)}
              </Text>
            </View>
          )}
          <Touchable
            aria-label="Close"
            onPress={close}
            style={[styles.close, { marginTop: insets.top }]}
          >
            <X size={SPACE.xl} color={colors.onAccent} />
          </Touchable>
        </View>
        <Column style={[styles.actions, { marginBottom: insets.bottom }]}>
          {summons ? (
            <AnswerButtons
              requestId={summons.requestId}
              onAnswered={answer => {
                close()
                if (answer === 'declined') offerToStepBack(summons.requestId)
              }}
            />
          ) : (
            <Button label="Got it" onPress={close} />
          )}
        </Column>
        {/* The kit guards only the last place tapped, and a busy thumb may land anywhere. */}
        {!listening && <View style={styles.shield} />}
      </View>
    </Overlay>
  )
}

function CalledSong({
  summons,
  hasRoom,
}: {
  summons: CallDetails
  hasRoom: boolean
}): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="hair" style={styles.song}>
      <Text kind="title" color="onAccent" centered numberOfLines={3}>
        {summons.title}
      </Text>
      <Text color="onAccent" centered numberOfLines={hasRoom ? 2 : 1}>
        {summons.artist}
      </Text>
    </Column>
  )
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const

const useStyles = themed(colors => ({
  page: { flex: 1, backgroundColor: colors.ground },
  shield: FILL,
  spotlight: {
    flex: 1,
    justifyContent: 'center',
    paddingBottom: SPACE.gutter,
    overflow: 'hidden',
    borderBottomLeftRadius: 2 * RADIUS.sheet,
    borderBottomRightRadius: 2 * RADIUS.sheet,
    backgroundColor: colors.accent,
  },
  // It takes the first focus, so that a key press meant for another screen answers nothing.
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: SPACE.xl, padding: SPACE.gutter },
  tight: { gap: SPACE.md, paddingBottom: SPACE.md },
  /** Clear of the Close button. */
  singer: { paddingHorizontal: SIZE.target },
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
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED.well,
  },
  actions: { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center', padding: SPACE.gutter },
}))
