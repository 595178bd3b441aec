import type { ReactElement, ReactNode } from 'react'
import { Modal } from 'react-native'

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
