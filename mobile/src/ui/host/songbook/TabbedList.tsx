import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { formatCount } from '@domain/wording'
import { SectionLabel } from '../../kit/Copy'
import { Segments } from '../../kit/Segments'
import { Column } from '../../kit/Stack'
import { themed } from '../../theme'
import { SPACE } from '../../tokens'

export interface Tab {
  name: string
  items: readonly unknown[]
  draw(index: number): ReactElement
}

export const tabOf = <Item,>(
  name: string,
  items: readonly Item[],
  draw: (item: Item) => ReactElement,
): Tab => ({ name, items, draw: index => draw(items[index]) })

/** Lists of any length under one heading, shown one at a time. An empty one is left out. */
export function TabbedList({ tabs, children }: { tabs: Tab[]; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const [chosen, setChosen] = useState('')
  const filled = tabs.filter(tab => tab.items.length > 0)
  const shown: Tab | undefined = filled.find(tab => tab.name === chosen) ?? filled[0]
  const options = filled.map(({ name, items }) => ({
    value: name,
    label: `${name} ${formatCount(items.length)}`,
  }))
  return (
    <FlashList
      // With nothing in it to tap, a keyboard could not otherwise scroll it.
      tabIndex={0}
      data={shown?.items ?? []}
      extraData={shown}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ index }) => <View style={styles.item}>{shown?.draw(index)}</View>}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          {options.length === 1 && <SectionLabel>{options[0].label}</SectionLabel>}
          {options.length > 1 && (
            <Segments label="Show" options={options} value={shown.name} onChange={setChosen} />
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
