import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useMemo, useState, type ReactElement } from 'react'
import type { HiddenList, HiddenListChange } from '@domain/hiding'
import type { Songbook } from '@domain/search/songbook'
import type { Venue } from '@domain/venue'
import { counted, formatCount } from '@domain/wording'
import { useSongbook } from '@app/songbook/hooks'
import { Button } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Panes, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useVenue } from '@app/venues/hooks'
import { useChangeVenue } from '@app/venues/manage/hooks'
import { HiddenPreview } from './HiddenPreview'
import { HiddenWords } from './HiddenWords'
import { useChangeHiddenList, useHiddenList } from './hooks'
import { PickHidden } from './PickHidden'
import { NO_RULES, usePreview, type Preview } from './preview'

const TITLE = 'Hidden songs'
const ONLY_EXPLICIT = { ...NO_RULES, hideExplicit: true }

function countLine(preview: Preview | null): string {
  if (!preview) return 'Counting…'
  const { hidden, book } = preview
  return hidden.size === 0
    ? 'Nothing is hidden'
    : `${formatCount(hidden.size)} of ${counted(book.size, 'song')} hidden`
}

function ExplicitSwitch({ venue, book }: { venue: Venue; book: Songbook }): ReactElement {
  const saving = useChangeVenue(venue.id)
  const count = usePreview(book, ONLY_EXPLICIT)?.hidden.size
  const detail =
    count === 0
      ? 'No song in your book is marked explicit. Import a file with an Explicit column, or mark songs as you edit them.'
      : `Your book has ${counted(count ?? 0, 'song')} marked explicit.`
  return (
    <>
      <SwitchRow
        label="Hide explicit songs"
        detail={count === undefined ? 'Counting…' : detail}
        on={saving.isPending ? Boolean(saving.variables.hideExplicit) : venue.hideExplicit}
        writes
        onChange={hideExplicit => saving.mutate({ hideExplicit })}
      />
      <ErrorNotice error={saving.error} />
    </>
  )
}

interface NamesProps {
  venueId: string
  title: string
  addLabel: string
  entries: { key: string; name: string; removal: HiddenListChange }[]
  onAdd(): void
}

function HiddenNames({ venueId, title, addLabel, entries, onAdd }: NamesProps): ReactElement {
  const saving = useChangeHiddenList(venueId)
  return (
    <Section title={title}>
      <Row wrap gap="sm">
        {entries.map(({ key, name, removal }) => (
          <Button
            key={key}
            label={name}
            aria-label={`Stop hiding ${name}`}
            icon={X}
            look="secondary"
            compact
            writes
            onPress={() => saving.mutate(removal)}
          />
        ))}
        <Button label={addLabel} icon={Plus} look="quiet" compact writes onPress={onAdd} />
      </Row>
      <ErrorNotice error={saving.error} />
    </Section>
  )
}

interface Props {
  venue: Venue
  list: HiddenList
  book: Songbook
}

function HiddenSongs({ venue, list, book }: Props): ReactElement {
  const [picking, setPicking] = useState<'artists' | 'songs' | null>(null)
  const { id: venueId, hideExplicit, hiddenWords = NO_RULES.hiddenWords } = venue
  const rules = useMemo(
    () => ({ ...list, hideExplicit, hiddenWords }),
    [list, hideExplicit, hiddenWords],
  )
  const preview = usePreview(book, rules)

  if (picking) {
    return (
      <PickHidden
        venueId={venueId}
        kind={picking}
        book={book}
        list={list}
        subtitle={`${venue.name} · ${countLine(preview)}`}
        onDone={() => setPicking(null)}
      />
    )
  }

  const choices = (
    <>
      <Card>
        <Column gap="xs">
          <Text kind="title" role="status">
            {countLine(preview)}
          </Text>
          <Text kind="detail" color="dim">
            Singers here cannot see or request what you hide. Your other venues keep it. Changes are
            saved at once.
          </Text>
        </Column>
        <ExplicitSwitch venue={venue} book={book} />
      </Card>
      <HiddenWords venueId={venueId} book={book} words={hiddenWords} />
      <HiddenNames
        venueId={venueId}
        title="Artists, with their duets"
        addLabel="Hide artists"
        entries={list.artists.map(name => ({ key: name, name, removal: { showArtists: [name] } }))}
        onAdd={() => setPicking('artists')}
      />
      <HiddenNames
        venueId={venueId}
        title="Single songs"
        addLabel="Hide songs"
        entries={list.songs.map(({ songId, title, artist }) => ({
          key: songId,
          name: `${title} · ${artist}`,
          removal: { showSongIds: [songId] },
        }))}
        onAdd={() => setPicking('songs')}
      />
    </>
  )
  const hidden = preview && preview.hidden.size > 0 && (
    <Section title="Hidden here">
      <HiddenPreview preview={preview} first={10} />
    </Section>
  )
  return (
    <Screen title={TITLE} subtitle={venue.name} wide>
      <Panes first={choices} second={hidden} />
    </Screen>
  )
}

export default function HiddenSongsScreen({ route }: ScreenProps<'HiddenSongs'>): ReactElement {
  const venue = useVenue(route.params.venueId)
  const list = useHiddenList(route.params.venueId)
  const book = useSongbook('mine')
  if (venue.data && list.data && book.data)
    return <HiddenSongs venue={venue.data} list={list.data} book={book.data} />
  const missing = [list, venue].find(({ data }) => !data) ?? book
  return (
    <Screen title={TITLE}>
      <Loaded<unknown> query={missing}>{() => null}</Loaded>
    </Screen>
  )
}
