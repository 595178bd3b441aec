import { useIsFocused } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileUp from 'lucide-react-native/icons/file-up'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { songWithId } from '@domain/search/find'
import { hasVersions } from '@domain/search/book-details'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { useSongbook } from '@app/songbook/hooks'
import { SongList } from '@app/songbook/list/SongList'
import { useBookOrFound } from '@app/songbook/list/use-server-search'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import { Column, MainAction, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { useIsWide } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { useDeletions } from './hooks'
import { MakersSheet } from './makers/MakersSheet'
import { OwnSongRow } from './OwnSongRow'
import { SelectSongs } from './SelectSongs'
import { SongbookActionsSheet } from './SongbookActionsSheet'
import { SongSheet } from './SongSheet'
import { SongTable } from './table/SongTable'
import { UndoDeletionButton } from './UndoButtons'
import { PicksAndWishes } from './wishes/PicksAndWishes'

type Task = BookSong | 'add' | 'actions' | 'select' | 'makers' | null

/** In proportion to its label, so that neither wraps on a small phone. */
const SHARE_OF_ROW = { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm }
const ABOVE_LIST = { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm }

interface EditProps {
  book: Songbook | undefined
  opened: BookSong
  onClose(): void
}

/** Follows the song while its sheet is open, and keeps the last of it if it is deleted. */
function EditSong({ book, opened, onClose }: EditProps): ReactElement {
  const live = useMemo(() => book && songWithId(book, opened.id), [book, opened.id])
  const [last, setLast] = useState(opened)
  if (live && live !== last) setLast(live)
  return <SongSheet song={last} isDeleted={book !== undefined && !live} onClose={onClose} />
}

export default function SongbookScreen({ navigation }: ScreenProps<'Songbook'>): ReactElement {
  const query = useSongbook('mine', { watching: useIsFocused() })
  const [task, setTask] = useState<Task>(null)
  const isWide = useIsWide()
  const search = useState('')
  const [deletionId, setDeletionId] = useState<string>()
  const justDeleted = useDeletions().data?.find(({ id }) => id === deletionId)
  const finish = (): void => setTask(null)
  const renderSong = useCallback(
    (song: BookSong) => <OwnSongRow song={song} onPress={setTask} />,
    [],
  )
  const list = {
    book: useBookOrFound(query.data, 'mine', search[0].trim()),
    search,
    toolbar: <PicksAndWishes book={query.data} />,
    awaitingBook: query.data ? undefined : (
      <Loaded query={query} loadingLabel="Loading your songbook">
        {() => null}
      </Loaded>
    ),
  }

  if (task === 'select' && query.data)
    return (
      <SelectSongs
        book={query.data}
        searched={search[0]}
        onDeleting={setDeletionId}
        onDone={finish}
      />
    )

  return (
    <Screen
      title="Songbook"
      subtitle="Shared by all your venues"
      scrolls={false}
      wide={isWide}
      actions={
        query.data && (
          <IconButton
            label="Select, export or undo"
            icon={Ellipsis}
            look="bare"
            onPress={() => setTask('actions')}
          />
        )
      }
      footer={
        <MainAction>
          <Row gap="sm">
            <Button
              label="Add a song"
              icon={Plus}
              look="secondary"
              writes
              onPress={() => setTask('add')}
              style={SHARE_OF_ROW}
            />
            <Button
              label="Import"
              icon={FileUp}
              writes
              onPress={() => navigation.navigate('Import')}
              style={SHARE_OF_ROW}
            />
          </Row>
        </MainAction>
      }
    >
      {justDeleted && (
        <Column gap="sm" style={ABOVE_LIST}>
          <UndoDeletionButton
            deletion={justDeleted}
            compact
            onUndone={() => setDeletionId(undefined)}
          />
        </Column>
      )}
      {query.data?.size === 0 ? (
        <EmptyState
          icon={BookOpen}
          title="Your songbook is empty"
          message="Import your list from a CSV file, or add songs one at a time. Patrons request from it at all your venues."
        />
      ) : isWide ? (
        <SongTable {...list} onOpen={setTask} />
      ) : (
        <SongList {...list} renderSong={renderSong} />
      )}
      {task === 'actions' && (
        <SongbookActionsSheet
          onSelect={() => setTask('select')}
          onTidy={() => {
            finish()
            navigation.navigate('Tidy')
          }}
          onOrderMakers={
            query.data && hasVersions(query.data) ? () => setTask('makers') : undefined
          }
          onClose={finish}
        />
      )}
      {task === 'makers' && <MakersSheet onClose={finish} />}
      {task === 'add' && <SongSheet song={null} onClose={finish} />}
      {task !== null && typeof task === 'object' && (
        <EditSong key={task.id} book={query.data} opened={task} onClose={finish} />
      )}
    </Screen>
  )
}
