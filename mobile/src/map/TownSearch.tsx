import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'
import type { FoundTown } from '@domain/town'
import { Card } from '@app/ui/kit/Card'
import type { InputProps } from '@app/ui/kit/Field'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { SearchField } from '@app/ui/kit/SearchField'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { usePlaceSearch } from './hooks'

const MOST_SHOWN = 6

export function Suggestion({
  title,
  detail,
  onPress,
}: {
  title: string
  detail: string
  onPress(): void
}): ReactElement {
  const colors = useColors()
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} style={useStyles().suggestion}>
      <MapPin size={SIZE.icon} color={colors.accentText} />
      <Column gap="hair" grow>
        <Text kind="strong">{title}</Text>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
    </Touchable>
  )
}

interface Props extends Pick<InputProps, 'ref'> {
  label: string
  text: string
  onChangeText(text: string): void
  onPick(town: FoundTown): void
  /** The text is something other than a town's name: this is offered in place of towns. */
  instead?: { offer: ReactElement; onSubmit?(): void }
}

export function TownSearch({
  label,
  text,
  onChangeText,
  onPick,
  instead,
  ...input
}: Props): ReactElement {
  const styles = useStyles()
  const words = instead ? '' : text.trim()
  const search = usePlaceSearch(words)

  function pick(town: FoundTown): void {
    Keyboard.dismiss()
    onChangeText('')
    onPick(town)
  }

  async function pickBest(): Promise<void> {
    if (words === '') return
    const { data } = await search.refetch({ cancelRefetch: false })
    if (data?.[0]) pick(data[0])
  }

  function results(): ReactElement | ReactElement[] {
    if (search.data?.length) {
      return search.data
        .slice(0, MOST_SHOWN)
        .map(town => (
          <Suggestion
            key={`${town.name} ${town.lat} ${town.lng}`}
            title={town.name}
            detail={town.whereabouts}
            onPress={() => pick(town)}
          />
        ))
    }
    return (
      <Text kind="detail" color="dim" role="status" style={styles.note}>
        {search.isFetching ? 'Searching…' : 'No town by that name. Try a larger one nearby.'}
      </Text>
    )
  }

  return (
    <Column gap="sm">
      <SearchField
        {...input}
        label={label}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={instead?.onSubmit ?? pickBest}
      />
      {instead?.offer}
      {words !== '' && <ErrorNotice error={search.error} />}
      {words !== '' && !search.error && <Card style={styles.results}>{results()}</Card>}
    </Column>
  )
}

const useStyles = themed(() => ({
  results: { gap: 0, padding: SPACE.xs },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  note: { padding: SPACE.md },
}))
