import {
  createContext,
  useContext,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet } from 'react-native'
import { PlainText } from '@app/platform/plain-parts'
import type { PlainTextProps } from '@app/platform/plain-props'
import { styleForEach, themed } from '@app/ui/theme'
import { LARGE_TEXT, PALETTES, TYPE, type Colors } from '@app/ui/tokens'

interface Props extends PlainTextProps {
  kind?: keyof typeof TYPE
  color?: keyof Colors
  centered?: boolean
}

const ScaleLimit = createContext(Infinity)

/** Wraps what stays put while the screen scrolls, so that large text there leaves room to read. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <ScaleLimit value={LARGE_TEXT.inBars}>{children}</ScaleLimit>
}

/** All text on screen. */
export function Text({
  kind = 'body',
  color = 'text',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const inks = useInks()
  const limit = Math.min(useContext(ScaleLimit), LARGE_TEXT.largest / TYPE[kind].fontSize)
  return (
    <PlainText
      maxFontSizeMultiplier={Math.max(1, limit)}
      {...text}
      style={[styles[kind], inks[color], centered && styles.centered, style]}
    />
  )
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text kind="section" color="dim" role="heading" aria-level={2}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } })

const useInks = themed(colors => styleForEach(colors, color => ({ color })))

export const DARK = PALETTES.dark

/** Text for the two screens that are dark in either theme, as they shine in a dark room for hours. */
export function DarkText({
  color = 'text',
  style,
  ...text
}: ComponentProps<typeof Text>): ReactElement {
  return <Text {...text} style={[{ color: DARK[color] }, style]} />
}
