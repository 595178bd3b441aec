import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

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
  return (
    <FullWindowOverlay>
      <View
        style={StyleSheet.absoluteFill}
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  )
}
