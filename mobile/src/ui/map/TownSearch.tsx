import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'
import type { FoundTown } from '@domain/town'
import { usePlaceSearch } from '../../api/hooks/places'
import { Card } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { ErrorNotice } from '../kit/Notice'
import { SearchField } from '../kit/SearchField'
import { Column } from '../kit/Stack'
import { Touchable } from '../kit/Touchable'
import { themed, useColors } from '../theme'
import { SIZE, SPACE } from '../tokens'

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
        <Copy kind="strong">{title}</Copy>
        <Copy kind="detail" color="dim">
          {detail}
        </Copy>
      </Column>
    </Touchable>
  )
}

interface Props {
  label: string
  text: string
  onChangeText(text: string): void
  onPick(town: FoundTown): void
  /** The text is something other than a town's name: this is offered in place of towns. */
  instead?: { offer: ReactElement; onSubmit?(): void }
}

export function TownSearch({ label, text, onChangeText, onPick, instead }: Props): ReactElement {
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
      <Copy kind="detail" color="dim" role="status" style={styles.note}>
        {search.isFetching ? 'Searching…' : 'No town by that name. Try a larger one nearby.'}
      </Copy>
    )
  }

  return (
    <Column gap="sm">
      <SearchField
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
