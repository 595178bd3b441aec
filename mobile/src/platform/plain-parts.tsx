// The parts that a screen has dozens of. A browser gets lighter ones than react-native-web's.
import type { ComponentType, ReactElement } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import {
  PRESSED_OPACITY,
  type PlainPressableProps,
  type PlainTextProps,
  type PlainViewProps,
} from './plain-props'

/** Only lays out and paints. Give it `position: 'relative'` to place something absolutely in it. */
export const PlainView: ComponentType<PlainViewProps> = View

export const PlainText: ComponentType<PlainTextProps> = Text

/** Dims while it is pressed. */
export function PlainPressable({ style, ...pressable }: PlainPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      aria-disabled={pressable.disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } })
