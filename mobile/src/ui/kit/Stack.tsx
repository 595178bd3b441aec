import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { SPACE } from '../tokens'

interface Props extends ViewProps {
  gap?: keyof typeof SPACE
  /** Takes the room that its siblings leave, and lets its text shrink. */
  grow?: boolean
}

const GROW = { flex: 1, minWidth: 0 }

export function Column({ gap = 'md', grow, style, ...view }: Props): ReactElement {
  return <View {...view} style={[{ gap: SPACE[gap] }, grow && GROW, style]} />
}

export function Row({ wrap, style, ...column }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...column}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  )
}
