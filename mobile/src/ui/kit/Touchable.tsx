import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useOnline } from '@app/api/online'
import { PlainPressable } from '@app/platform/plain-parts'
import type { PlainPressableProps } from '@app/platform/plain-props'
import { OPACITY, SIZE } from '@app/ui/tokens'
import { useIsSaving } from './saving'
import { GUARD_MS, QUICK_GUARD_MS, takeTap } from './tap-guard'

export interface TouchableProps extends PlainPressableProps {
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
  /** Each of several quick taps counts, as on a stepper. Otherwise a double tap is one tap. */
  repeats?: boolean
  /** It is pressed on one row after another and does no harm, so the next tap may come sooner. */
  quick?: boolean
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
    <PlainPressable
      {...pressable}
      onPress={event => takeTap(event, repeats ? 0 : guardMs) && onPress?.(event)}
      disabled={off}
      style={[styles.target, style, off && styles.off]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  off: { opacity: OPACITY.disabled },
})
