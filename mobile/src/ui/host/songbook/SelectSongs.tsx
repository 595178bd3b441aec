import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { inStretches, runPaced, TEXT_STEPS } from '@domain/job'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import { selectSongs, type Selection } from '@domain/search/search'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { songIdOf } from '@domain/song'
import { counted, formatCount } from '@domain/wording'
import { BETWEEN_FRAMES } from '../../../api/between-frames'
import { useDeleteSongs } from '../../../api/hooks/own-songs'
import { Button } from '../../kit/Button'
import { ErrorNotice } from '../../kit/Notice'
import { Screen } from '../../kit/Screen'
import { SearchField } from '../../kit/SearchField'
import { Column, Row } from '../../kit/Stack'
import { toast } from '../../kit/Toast'
import { SongRows } from '../../songs/SongRows'
import { SPACE } from '../../tokens'
import { OwnSongRow } from './OwnSongRow'
import { confirmDelete } from './SongSheet'

const NOTHING: ReadonlySet<number> = new Set()

interface Props {
  book: Songbook
  /** What the host had typed before they began to select. */
  searched: string
  onDone(): void
}

/** Ticks songs one by one, or every match of a search, and deletes them together. */
export function SelectSongs({ book, searched, onDone }: Props): ReactElement {
  const [typed, setTyped] = useState(searched)
  const [selected, setSelected] = useState(NOTHING)
  const [isGathering, setGathering] = useState(false)
  const deleting = useDeleteSongs()
  const query = typed.trim()
  const matches = useMemo(() => selectSongs(book, query), [book, query])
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
    const gather = inStretches(length, TEXT_STEPS, (from, to) => {
      for (let index = from; index < to; index++) next.add(book.songAt(placeAt(index)).number)
    })
    setGathering(true)
    await runPaced(gather, BETWEEN_FRAMES)
    setGathering(false)
    setSelected(next)
  }

  async function deleteSelected(): Promise<void> {
    if (!(await confirmDelete(songs))) return
    const ids = Array.from(selected, number => songIdOf(book.pack.songbookId, number))
    deleting.mutate(ids, {
      onSuccess() {
        toast(`Deleted ${songs}`)
        onDone()
      },
    })
  }

  return (
    <Screen
      title="Select songs"
      subtitle={`${formatCount(selected.size)} selected`}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={deleting.error} />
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
          subject={query}
          gutter={SPACE.gutter}
          renderSong={renderSong}
        />
      )}
    </Screen>
  )
}
