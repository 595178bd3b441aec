import Heart from 'lucide-react-native/icons/heart'
import Sparkles from 'lucide-react-native/icons/sparkles'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { TogglePill } from '@app/ui/kit/Pill'
import { SPACE } from '@app/ui/tokens'
import { SHELF_NAMES, type ShelfKind } from './shelves'

/** The part of the book that is listed. Null is all of it. */
export type Shown = ShelfKind | { artist: string } | null

const ALWAYS_OFFERED = [
  ['new', Sparkles],
  ['again', Heart],
] as const

interface Props {
  shown: Shown
  onShow(shown: Shown): void
  /** More pills. Keep them stable, or a keystroke draws the whole row again. */
  children: ReactNode
}

export const FilterPills = memo(function PartsOfTheBook({
  shown,
  onShow,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.pills}
    >
      {shown === null || shown === 'new' || shown === 'again' ? (
        ALWAYS_OFFERED.map(([kind, icon]) => (
          <TogglePill
            key={kind}
            label={SHELF_NAMES[kind]}
            icon={icon}
            on={shown === kind}
            onPress={() => onShow(shown === kind ? null : kind)}
          />
        ))
      ) : (
        <TogglePill
          label={typeof shown === 'object' ? shown.artist : SHELF_NAMES[shown]}
          icon={X}
          on
          onPress={() => onShow(null)}
        />
      )}
      {children}
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  toEdges: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  pills: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
})
