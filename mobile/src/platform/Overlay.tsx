import { useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import { Keyboard, Modal, Platform } from 'react-native'

/** A layer above every screen and earlier overlay. Back and Escape ask it to close. */
export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string
  onClose(): void
  children: ReactNode
}): ReactElement {
  useLayoutEffect(() => {
    // While a field underneath has the keyboard, the first tap here would only put that away.
    if (Platform.OS === 'android') Keyboard.dismiss()
  }, [])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}
