import type { ReactElement, ReactNode, Ref } from 'react'
import type { ViewProps } from 'react-native'

export interface BottomPanelProps extends Pick<ViewProps, 'style'> {
  /** What lies between the panel and the screen. */
  backdrop: ReactNode
  /** Drawn above what scrolls. The panel is pulled down by it. */
  Handle(): ReactElement
  /** The room that is always left above the panel. */
  topInset: number
  motionMs: number
  canPullAway: boolean
  onPulledAway(): void
  scroller: Ref<{ scrollToEnd(): void }>
  children: ReactNode
}

export interface SwipeRowProps {
  enabled: boolean
  /** A phone uses a spring instead. */
  motionMs: number
  /** What a swipe to the left uncovers. */
  renderMark(): ReactElement
  /** The row stays aside until this settles. */
  onSwiped(): Promise<unknown>
  children: ReactNode
}
