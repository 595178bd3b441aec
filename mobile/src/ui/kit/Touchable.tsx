import type { ReactElement } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useOnline } from '@app/api/online'
import { OPACITY, SIZE } from '@app/ui/tokens'
import { useIsSaving } from './saving'
import { GUARD_MS, QUICK_GUARD_MS, takeTap } from './tap-guard'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
  /** Each of several quick taps counts, as on a stepper. Otherwise a double tap is one tap. */
  repeats?: boolean
  /** It is pressed on one row after another and does no harm, so the next tap may come sooner. */
  quick?: boolean
}

interface KeyPress {
  key: string
  repeat: boolean
  currentTarget: { click(): void }
  preventDefault(): void
}

/** react-native-web gives Space to buttons alone. A switch, radio or checkbox needs it too. */
const PRESSED_BY_SPACE: object = {
  onKeyDown(event: KeyPress): void {
    if (event.key !== ' ') return
    event.preventDefault()
    if (!event.repeat) event.currentTarget.click()
  },
}

/** The base of everything that is tapped: a role, a thumb-sized target and a pressed look. */
export function Touchable({
  writes,
  repeats,
  quick,
  disabled,
  style,
  onPress,
  ...pressable
}: TouchableProps): ReactElement {
  const online = useOnline()
  const isSaving = useIsSaving()
  const off = Boolean(disabled || isSaving || (writes && !online))
  const guardMs = quick ? QUICK_GUARD_MS : GUARD_MS
  return (
    <Pressable
      role="button"
      {...(pressable['aria-checked'] !== undefined && Platform.OS === 'web' && PRESSED_BY_SPACE)}
      {...pressable}
      onPress={event => takeTap(event, repeats ? 0 : guardMs) && onPress?.(event)}
      disabled={off}
      aria-disabled={off}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, off && styles.off]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: OPACITY.pressed },
  off: { opacity: OPACITY.disabled },
})
