import type { ReactNode } from 'react'
import type { AccessibilityProps, GestureResponderEvent, TextProps, ViewProps } from 'react-native'

export const PRESSED_OPACITY = 0.7

/** Only what a browser's element takes as it is. */
type Described = Pick<
  AccessibilityProps,
  'role' | Extract<keyof AccessibilityProps, `aria-${string}`>
> & {
  id?: string
  children?: ReactNode
}

export type PlainViewProps = Described & Pick<ViewProps, 'style' | 'tabIndex' | 'accessible'>

export type PlainTextProps = Described &
  Pick<
    TextProps,
    'style' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
  > & { 'aria-level'?: number }

export interface PlainPressableProps extends Described, Pick<ViewProps, 'style'> {
  disabled?: boolean
  onPress?(event: GestureResponderEvent): void
}
