import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { styleForEach } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'

interface Props extends ViewProps {
  gap?: keyof typeof SPACE
  /** Takes the room that its siblings leave, and lets its text shrink. */
  grow?: boolean
}

export function Column({ gap = 'md', grow, style, ...view }: Props): ReactElement {
  return <View {...view} style={[gaps[gap], grow && styles.grow, style]} />
}

export function Row({ wrap, style, ...column }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...column} style={[styles.row, wrap && styles.wrap, style]} />
}

const gaps = StyleSheet.create(styleForEach(SPACE, gap => ({ gap })))

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
})
