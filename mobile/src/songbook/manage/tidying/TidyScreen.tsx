import Merge from 'lucide-react-native/icons/merge'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useMemo, useState, type ReactElement } from 'react'
import { inChunks, TEXT_STEPS, type Job } from '@domain/job'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import type { Songbook } from '@domain/search/songbook'
import { findTwins, placesByArtist } from '@domain/search/twins'
import { counted } from '@domain/wording'
import { newId } from '@app/lib/new-id'
import { useLatestJob } from '@app/songbook/between-frames'
import { useSongbook } from '@app/songbook/hooks'
import { holdingWords, IN_GUTTER } from '@app/songbook/manage/ArtistList'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { SearchField } from '@app/ui/kit/SearchField'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded, LoadingState } from '@app/ui/kit/States'
import { BarText, Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { artistGroup, describeTidying, songGroup, tidyingOf, type TwinGroup } from './choices'
import { useTidy, useTidyings, useUndoTidying } from './hooks'
import { RenameArtist } from './RenameArtist'
import { TwinList } from './TwinList'

const TABS = [
  { value: 'artists', label: 'Artists' },
  { value: 'songs', label: 'Songs' },
  { value: 'rename', label: 'Rename' },
] as const

interface ArtistFindings {
  book: Songbook
  places: Map<string, number[]>
  groups: TwinGroup[]
}

function* mapInChunks<Item>(items: Item[], toGroup: (item: Item) => TwinGroup): Job<TwinGroup[]> {
  const groups: TwinGroup[] = []
  yield* inChunks(items.length, TEXT_STEPS, (from, to) => {
    groups.push(...items.slice(from, to).map(toGroup))
  })
  return groups
}

function* examineArtists(book: Songbook): Job<ArtistFindings> {
  const places = yield* placesByArtist(book)
  const { artists } = yield* findTwins(book, places, { artistsOnly: true })
  return { book, places, groups: yield* mapInChunks(artists, artistGroup) }
}

function* examineSongs({ book, places }: ArtistFindings): Job<TwinGroup[]> {
  const { songs } = yield* findTwins(book, places)
  return yield* mapInChunks(songs, songGroup)
}

function UndoTidying(): ReactElement | null {
  const last = useTidyings().data?.[0]
  const undo = useUndoTidying()
  if (!last) return null
  return (
    <>
      <Row gap="sm">
        <Text kind="detail" color="dim" role="status" style={{ flex: 1 }}>
          {describeTidying(last)}
        </Text>
        <Button
          label="Undo"
          icon={Undo2}
          look="secondary"
          compact
          writes
          busy={undo.isPending}
          onPress={() => undo.mutate(last.id, { onSuccess: () => toast('Tidying undone') })}
        />
      </Row>
      <ErrorNotice error={undo.error} />
    </>
  )
}

export default function TidyScreen(): ReactElement {
  const tidy = useTidy()
  // A large tidying changes the book many times, and each would start a download.
  const bookQuery = useSongbook('mine', { watching: !tidy.isPending })
  const book = bookQuery.data
  const artists = useLatestJob(useMemo(() => (book ? () => examineArtists(book) : null), [book]))
  // The songs take longer, and are compared while the host reads the artists.
  const found = artists.result
  const songs = useLatestJob(useMemo(() => found && (() => examineSongs(found)), [found]))
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('artists')
  const [typed, setTyped] = useState('')
  const [kept, setKept] = useState<ReadonlyMap<string, string>>(new Map())
  const groups = { artists: found?.groups, songs: songs.result, rename: null }[tab]
  const isCurrent = artists.isCurrent && (tab !== 'songs' || songs.isCurrent)
  const listed = useMemo(() => holdingWords(groups ?? [], typed), [groups, typed])
  const ticked = groups?.filter(({ id }) => kept.has(id)) ?? []
  const what = counted(ticked.length, tab === 'artists' ? 'artist' : 'song')

  async function merge(kind: 'artists' | 'songs'): Promise<void> {
    const isWanted = await confirm({
      title: `Merge ${what}?`,
      message:
        'A merged song keeps every disc code, and stays in singers’ favourites with their keys. You can undo this afterwards.',
      confirmLabel: 'Merge',
    })
    if (!isWanted) return
    function onSuccess(): void {
      toast(`Merged ${what}`)
      const done = new Set(ticked.map(({ id }) => id))
      setKept(now => new Map([...now].filter(([id]) => !done.has(id))))
    }
    tidy.mutate({ tidyingId: newId(), ...tidyingOf(kind, ticked, kept) }, { onSuccess })
  }

  return (
    <Screen
      title="Tidy up"
      subtitle="One spelling for each artist and song"
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={tidy.error} />
          {!tidy.isPending && <UndoTidying />}
          {tab === 'rename' ? (
            <Text kind="detail" color="dim" centered>
              Pick an artist to rename in all their songs.
            </Text>
          ) : (
            <Button
              label={ticked.length > 0 ? `Merge ${what}` : 'Tick the ones to merge'}
              icon={Merge}
              writes
              disabled={ticked.length === 0 || !isCurrent}
              busy={tidy.isPending}
              onPress={() => merge(tab)}
            />
          )}
        </>
      }
    >
      <BarText>
        <Column gap="sm" style={IN_GUTTER}>
          <Segments label="What to tidy" options={TABS} value={tab} onChange={setTab} />
          <SearchField
            label={tab === 'songs' ? 'Search artist or title' : 'Search artists'}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
          />
        </Column>
      </BarText>
      <Loaded query={bookQuery} loadingLabel="Loading your songbook">
        {() => {
          if (found && tab === 'rename')
            return <RenameArtist artists={found.places} typed={typed} />
          if (!groups) return <LoadingState label="Looking for twins" />
          return (
            <TwinList
              key={tab}
              groups={listed}
              isSearching={typed.trim() !== ''}
              kept={kept}
              onChange={setKept}
            />
          )
        }}
      </Loaded>
    </Screen>
  )
}
