import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useIsWide } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { Column } from './Stack'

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
