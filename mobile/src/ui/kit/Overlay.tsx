import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { takeBackButton } from '@app/platform/back-button'
import { Overlay as PlatformOverlay } from '@app/platform/Overlay'
import { useColors } from '@app/ui/theme'
import { takeTap, useLayerGuard } from './tap-guard'

/** A layer above every screen. Neither it nor what it uncovers takes a tap meant for the other. */
export function Overlay(props: ComponentProps<typeof PlatformOverlay>): ReactElement {
  useLayerGuard()
  const close = useEffectEvent(props.onClose)
  useEffect(() => takeBackButton(() => close()), [])
  return <PlatformOverlay {...props} />
}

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
