import { FlashList } from '@shopify/flash-list'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { counted, formatCount } from '@domain/wording'
import { ListCell } from '@app/platform/ListCell'
import { IN_GUTTER, NoMatches } from '@app/songbook/manage/ArtistList'
import { Button } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { BarText, Text } from '@app/ui/kit/Text'
import type { TwinGroup } from './choices'
import { TwinCard } from './TwinCard'

interface Props {
  groups: TwinGroup[]
  isSearching: boolean
  kept: ReadonlyMap<string, string>
  onChange(kept: ReadonlyMap<string, string>): void
}

export function TwinList({ groups, isSearching, kept, onChange }: Props): ReactElement {
  if (groups.length === 0) {
    return isSearching ? (
      <NoMatches />
    ) : (
      <EmptyState
        icon={Sparkles}
        title="No likely twins"
        message="To join two artists that are spelt far apart, rename one to the other."
      />
    )
  }

  const isAllTicked = groups.every(({ id }) => kept.has(id))
  function change(some: TwinGroup[], valueOf: (group: TwinGroup) => string | undefined): void {
    const next = new Map(kept)
    for (const group of some) {
      const value = valueOf(group)
      if (value === undefined) next.delete(group.id)
      else next.set(group.id, value)
    }
    onChange(next)
  }
  const toggleAll = (): void =>
    change(groups, ({ id, twins }) => (isAllTicked ? undefined : (kept.get(id) ?? twins[0].value)))

  return (
    <>
      <BarText>
        <Row style={IN_GUTTER}>
          <Text kind="section" color="dim" aria-live="polite" style={{ flex: 1 }}>
            {counted(groups.length, 'likely twin')}
          </Text>
          <Button
            label={isAllTicked ? 'Select none' : `Select all ${formatCount(groups.length)}`}
            look="quiet"
            compact
            onPress={toggleAll}
          />
        </Row>
      </BarText>
      <FlashList
        data={groups}
        extraData={kept}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TwinCard
            group={item}
            kept={kept.get(item.id)}
            onChange={value => change([item], () => value)}
          />
        )}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={IN_GUTTER}
      />
    </>
  )
}
