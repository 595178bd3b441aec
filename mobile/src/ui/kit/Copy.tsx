import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { useColors } from '../theme'
import { TYPE, type Colors } from '../tokens'

interface Props extends TextProps {
  kind?: keyof typeof TYPE
  color?: keyof Colors
  centered?: boolean
}

/** All text on screen. */
export function Copy({
  kind = 'body',
  color = 'text',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const colors = useColors()
  return (
    <Text
      {...text}
      style={[TYPE[kind], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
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
