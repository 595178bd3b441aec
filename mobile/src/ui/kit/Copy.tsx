import { createContext, useContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { styleForEach, themed } from '../theme'
import { LARGE_TEXT, TYPE, type Colors } from '../tokens'

interface Props extends TextProps {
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
export function Copy({
  kind = 'body',
  color = 'text',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const inks = useInks()
  const limit = Math.min(useContext(ScaleLimit), LARGE_TEXT.largest / TYPE[kind].fontSize)
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, limit)}
      {...text}
      style={[styles[kind], inks[color], centered && styles.centered, style]}
    />
  )
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Copy kind="section" color="dim" role="heading" aria-level={2}>
      {children}
    </Copy>
  )
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } })

const useInks = themed(colors => styleForEach(colors, color => ({ color })))
