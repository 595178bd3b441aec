import { useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { useStandsAside } from './system-sheet'

/** iOS presents one Modal at a time, and the up-next alert must show over an open sheet. */
export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string
  onClose(): void
  children: ReactNode
}): ReactElement {
  const isAside = useStandsAside()
  // The keyboard of a field underneath would stay up, on top of this.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isAside}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, isAside && styles.aside]}
        aria-label={label}
        aria-modal={!isAside}
        aria-hidden={isAside}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  )
}

const styles = StyleSheet.create({ aside: { opacity: 0, pointerEvents: 'none' } })
