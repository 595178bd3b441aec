import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { inChunks, runInSlices, TEXT_STEPS } from '@domain/job'
import { placesOnDisc } from '@domain/search/disc'
import { numbersStillIn } from '@domain/search/find'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import { selectSongs, type Selection } from '@domain/search/search'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { songIdOf } from '@domain/song'
import { counted, formatCount } from '@domain/wording'
import { newId } from '@app/lib/new-id'
import { BETWEEN_FRAMES } from '@app/songbook/between-frames'
import { SongRows } from '@app/songbook/list/SongRows'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { SearchField } from '@app/ui/kit/SearchField'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { SPACE } from '@app/ui/tokens'
import { useDeleteSongs, useDeletions } from './hooks'
import { OwnSongRow } from './OwnSongRow'

const NOTHING: ReadonlySet<number> = new Set()

interface Props {
  book: Songbook
  /** What the host had typed before they began to select. */
  searched: string
  /** Gives the id by which the deletion can be undone, whether or not all of it goes through. */
  onDeleting(deletionId: string): void
  onDone(): void
}

/** Ticks songs one by one, or a disc or every match of a search, and deletes them together. */
export function SelectSongs({ book, searched, onDeleting, onDone }: Props): ReactElement {
  const [typed, setTyped] = useState(searched)
  const [ticked, setSelected] = useState(NOTHING)
  const selected = useMemo(() => numbersStillIn(book, ticked), [book, ticked])
  const [deletionId] = useState(newId)
  const [widenedFor, setWidenedFor] = useState('')
  const [isGathering, setGathering] = useState(false)
  const deleting = useDeleteSongs()
  const query = typed.trim()
  const deletedSoFar = useDeletions().data?.find(({ id }) => id === deletionId)?.removed
  const found = useMemo(() => selectSongs(book, query), [book, query])
  const onDisc = useMemo(() => placesOnDisc(book, query), [book, query])
  const disc = widenedFor === query ? null : onDisc
  const matches = useMemo(() => (disc ? selectSongs(book, '', disc) : found), [book, disc, found])
  const sections = useMemo(() => (query ? [] : book.sections()), [book, query])
  const songs = counted(selected.size, 'song')

  const renderSong = useCallback(
    (song: BookSong) => {
      function toggle(): void {
        const next = new Set(selected)
        if (!next.delete(song.number)) next.add(song.number)
        setSelected(next)
      }
      return <OwnSongRow song={song} isSelected={selected.has(song.number)} onPress={toggle} />
    },
    [selected],
  )

  async function selectAll({ length, placeAt }: Selection): Promise<void> {
    const next = new Set(selected)
    const gather = inChunks(length, TEXT_STEPS, (from, to) => {
      for (let index = from; index < to; index++) next.add(book.songAt(placeAt(index)).number)
    })
    setGathering(true)
    await runInSlices(gather, BETWEEN_FRAMES)
    setGathering(false)
    setSelected(next)
  }

  async function deleteSelected(): Promise<void> {
    const isWanted = await confirm({
      title: `Delete ${songs}?`,
      message: 'Requests already made stay as they are. You can undo this afterwards.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      destructive: true,
    })
    if (!isWanted) return
    const ids = Array.from(selected, number => songIdOf(book.pack.songbookId, number))
    onDeleting(deletionId)
    deleting.mutate(
      { ids, deletionId },
      {
        onSuccess() {
          toast(`Deleted ${songs}`)
          onDone()
        },
      },
    )
  }

  return (
    <Screen
      title="Select songs"
      subtitle={`${formatCount(selected.size)} selected`}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={deleting.error} />
          {deleting.isError && deletedSoFar !== undefined && (
            <Text kind="detail" role="status">
              {deletedSoFar === 1
                ? '1 song was deleted before it stopped.'
                : `${counted(deletedSoFar, 'song')} were deleted before it stopped.`}
            </Text>
          )}
          <Row gap="sm">
            <Button label="Cancel" look="secondary" onPress={onDone} />
            <Button
              label={selected.size > 0 ? `Delete ${songs}` : 'Delete'}
              look="danger"
              writes
              disabled={selected.size === 0}
              busy={deleting.isPending}
              onPress={deleteSelected}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      }
    >
      <Column gap="xs" style={{ paddingHorizontal: SPACE.gutter }}>
        <SearchField
          label="Search artist, title or code"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
        />
        {disc && (
          <Row gap="hair">
            <Text kind="detail" color="dim" role="status" style={{ flex: 1 }}>
              {disc.length > 0
                ? `Only the songs on disc ${query} are shown.`
                : `No song is on disc ${query}.`}
            </Text>
            {found && found.length > disc.length && (
              <Button
                label={`Show ${counted(found.length, 'match', 'matches')}`}
                look="quiet"
                compact
                onPress={() => setWidenedFor(query)}
              />
            )}
          </Row>
        )}
        <Row wrap gap="hair" style={{ justifyContent: 'space-between' }}>
          <Button
            label={matches?.length ? `Select all ${formatCount(matches.length)}` : 'No matches'}
            look="quiet"
            compact
            disabled={!matches?.length}
            busy={isGathering || !matches}
            onPress={() => matches && selectAll(matches)}
          />
          {selected.size > 0 && (
            <Button label="Select none" look="quiet" compact onPress={() => setSelected(NOTHING)} />
          )}
        </Row>
      </Column>
      {matches && (
        <SongRows
          book={book}
          selection={matches}
          sections={sections}
          subject={disc ? `disc ${query}` : query}
          gutter={SPACE.gutter}
          renderSong={renderSong}
        />
      )}
    </Screen>
  )
}
