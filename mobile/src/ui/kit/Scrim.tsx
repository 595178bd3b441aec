import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../theme'
import { takeTap } from './tap-guard'

/** Dims what is behind an overlay. It takes no focus: every overlay has its own way out. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => takeTap(event) && onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  )
}
