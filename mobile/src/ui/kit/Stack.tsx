import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PlainView } from '@app/platform/plain-parts'
import type { PlainViewProps } from '@app/platform/plain-props'
import { styleForEach, useIsWide } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'

interface Props extends PlainViewProps {
  gap?: keyof typeof SPACE
  /** Takes the room that its siblings leave, and lets its text shrink. */
  grow?: boolean
}

export function Column({ gap = 'md', grow, style, ...view }: Props): ReactElement {
  return <PlainView {...view} style={[gaps[gap], grow && styles.grow, style]} />
}

export function Row({ wrap, style, ...column }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...column} style={[styles.row, wrap && styles.wrap, style]} />
}

const gaps = StyleSheet.create(styleForEach(SPACE, gap => ({ gap, position: 'relative' }) as const))

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
})

/** Side by side in a large window, and one above the other in a small one. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const wide = useIsWide()
  return (
    <View style={wide ? { flexDirection: 'row', gap: SPACE.xl } : { gap: SPACE.gutter }}>
      <Column gap="gutter" grow={wide}>
        {first}
      </Column>
      <Column gap="gutter" grow={wide}>
        {second}
      </Column>
    </View>
  )
}

/** A footer's content, which in a large window keeps to the second pane. */
export function MainAction({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={useIsWide() && { marginLeft: '50%', paddingLeft: SPACE.xl / 2 }}>
      {children}
    </Column>
  )
}
