import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { formatCount } from '@domain/wording'
import { Segments } from '@app/ui/kit/Segments'
import { Column } from '@app/ui/kit/Stack'
import { SectionLabel } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'

/** A list lays out all that it is given, so it is given more only as it is read. */
const PAGE = 200

export interface Tab {
  name: string
  items: readonly unknown[]
  draw(item: unknown): ReactElement
  /** When `items` are only the first. */
  total?: number
  /** Its items have their own padding and line. */
  drawsRows?: boolean
}

export const tabOf = <Item,>(
  name: string,
  items: readonly Item[],
  draw: (item: Item) => ReactElement,
): Tab => ({ name, items, draw })

/** Lists of any length under one heading, shown one at a time. An empty one is left out. */
export function TabbedList({ tabs, children }: { tabs: Tab[]; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const [chosen, setChosen] = useState(0)
  const filled = tabs.map((tab, value) => ({ ...tab, value })).filter(tab => tab.items.length > 0)
  const shown: (typeof filled)[0] | undefined =
    filled.find(tab => tab.value === chosen) ?? filled[0]
  const [length, setLength] = useState(PAGE)
  const listed = useMemo(() => shown?.items.slice(0, length) ?? [], [shown?.items, length])
  const options = filled.map(({ name, items, total = items.length, value }) => ({
    value,
    label: `${name} ${formatCount(total)}`,
  }))
  return (
    <FlashList
      // With nothing in it to tap, a keyboard could not otherwise scroll it.
      tabIndex={0}
      data={listed}
      onEndReached={() => setLength(listed.length + PAGE)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={!shown?.drawsRows && styles.item}>{shown?.draw(item)}</View>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          {options.length === 1 && <SectionLabel>{options[0].label}</SectionLabel>}
          {options.length > 1 && (
            <Segments label="Show" options={options} value={shown.value} onChange={setChosen} />
          )}
        </Column>
      }
    />
  )
}

const useStyles = themed(colors => ({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  item: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.hairline },
}))
