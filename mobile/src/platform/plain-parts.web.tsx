// react-native-web gives each view and text a dozen hooks for touches and measuring, which was most
// of a row's cost. These are bare elements in its styles, over the resets in web/page.css.
import {
  createElement,
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
} from 'react'
import { StyleSheet, type GestureResponderEvent } from 'react-native'
import {
  PRESSED_OPACITY,
  type PlainPressableProps,
  type PlainTextProps,
  type PlainViewProps,
} from './plain-props'

document.documentElement.style.setProperty('--pressed-opacity', String(PRESSED_OPACITY))

/** In a browser, StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null]

function looksOf(reset: string, styles: unknown): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve(styles)
  return { className: `${reset} ${classes}`, style: inline ?? undefined }
}

export const PlainView = ({
  style,
  accessible: _onPhones,
  ...view
}: PlainViewProps): ReactElement =>
  createElement('div', { ...view, ...looksOf('plain-view', style) })

export function PlainText({
  style,
  numberOfLines,
  selectable,
  allowFontScaling: _onPhones,
  maxFontSizeMultiplier: _alsoOnPhones,
  ...text
}: PlainTextProps): ReactElement {
  const lines = !numberOfLines ? '' : numberOfLines === 1 ? 'one-line' : 'few-lines'
  const looks = looksOf(`plain-text ${lines}`, [
    styles.font,
    style,
    selectable && styles.selectable,
  ])
  if (lines === 'few-lines') looks.style = { ...looks.style, WebkitLineClamp: numberOfLines }
  const tag = text.role === 'heading' ? `h${text['aria-level'] ?? 1}` : 'div'
  return createElement(tag, { dir: 'auto', ...text, ...looks })
}

/** A browser does this for buttons alone. A switch, radio or checkbox needs it too. */
function pressByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' && event.key !== 'Enter') return
  event.preventDefault()
  if (!event.repeat) event.currentTarget.click()
}

export function PlainPressable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...pressable
}: PlainPressableProps): ReactElement {
  const isButton = role === 'button'
  function onClick(event: MouseEvent): void {
    event.stopPropagation()
    if (!disabled) onPress?.(event as unknown as GestureResponderEvent)
  }
  return createElement(isButton ? 'button' : 'div', {
    ...pressable,
    ...looksOf('plain-view pressable', style),
    ...(isButton ? { type: 'button', disabled } : { onKeyDown: pressByKey }),
    role,
    'aria-disabled': disabled || undefined,
    tabIndex: disabled ? -1 : 0,
    onClick,
  })
}

const styles = StyleSheet.create({
  font: { fontFamily: 'System' },
  selectable: { userSelect: 'text' },
})
