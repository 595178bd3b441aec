import Music from 'lucide-react-native/icons/music'
import { useCallback, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { MAX_NAME_LENGTH } from '@domain/account'
import { walkUpSchema } from '@domain/schemas/request'
import type { BookSong } from '@domain/search/songbook'
import type { Session } from '@domain/venue'
import { useAddWalkUp } from '../../../api/hooks/queue'
import { useSongbook } from '../../../api/hooks/songbook'
import { newId } from '../../../api/new-id'
import { Artwork } from '../../kit/Artwork'
import { Button } from '../../kit/Button'
import { Field } from '../../kit/Field'
import { useForm } from '../../kit/forms'
import { Notice } from '../../kit/Notice'
import { Sheet } from '../../kit/Sheet'
import { Row } from '../../kit/Stack'
import { EmptyState, Loaded } from '../../kit/States'
import { Submit } from '../../kit/Submit'
import { toast } from '../../kit/Toast'
import { Touchable } from '../../kit/Touchable'
import { KeyStepper } from '../../requests/KeyStepper'
import { NoteField } from '../../requests/NoteField'
import { SongList } from '../../songs/SongList'
import { SongText } from '../../songs/SongText'
import { SPACE } from '../../tokens'
import type { Slip } from './board'

/** Of the window's height. It leaves the sheet's title on screen. */
const PICKER_SHARE = 0.62

interface Props {
  session: Session
  queue: Slip[]
  onClose(): void
}

export function WalkUpSheet({ session, queue, onClose }: Props): ReactElement {
  const [id] = useState(newId)
  const [song, setSong] = useState<BookSong | null>(null)
  const adding = useAddWalkUp()
  const form = useForm({
    initialValues: { singerName: '', keyChange: 0, note: '' },
    schema: walkUpSchema,
    toInput: values => ({
      ...values,
      id,
      sessionId: session.id,
      songId: song?.id,
      shownSong: song ? { artist: song.artist, title: song.title } : undefined,
    }),
    onSubmit: request =>
      adding.mutate(request, {
        onSuccess({ singerName, position }) {
          toast(`${singerName} is at position ${position}`)
          onClose()
        },
      }),
  })

  // Its reply was lost. The sheet stays open, since the host may have corrected it meanwhile.
  const added = adding.isError && queue.find(({ request }) => request.id === id)?.request

  return (
    <Sheet
      title="Add a walk-up"
      subtitle={
        song ? 'They join the end of the queue' : 'For a singer with no phone. Pick their song.'
      }
      unsaved={form.dirty}
      onClose={onClose}
    >
      {song ? (
        <>
          <Row>
            <SongLine song={song} />
            <Button
              label="Change"
              aria-label="Change the song"
              look="secondary"
              compact
              onPress={() => setSong(null)}
            />
          </Row>
          <Field
            label="Singer name"
            {...form.field('singerName')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            onSubmitEditing={form.submit}
          />
          <KeyStepper
            value={form.values.keyChange}
            onChange={keyChange => void form.setFieldValue('keyChange', keyChange)}
          />
          <NoteField {...form.field('note')} />
          {added && (
            <Notice
              tone="success"
              message={`That went through: ${added.singerName} is at position ${added.position}.`}
            />
          )}
          <Submit
            label={added ? 'Save and close' : 'Add to the queue'}
            write={{
              ...adding,
              error: added && adding.error?.status === null ? null : adding.error,
            }}
            onPress={form.submit}
          />
        </>
      ) : (
        <SongPicker onPick={setSong} />
      )}
    </Sheet>
  )
}

function SongLine({ song }: { song: BookSong }): ReactElement {
  const detail = song.code ? `${song.artist} · ${song.code}` : song.artist
  return (
    <>
      <Artwork seed={song.title} />
      <SongText title={song.title} detail={detail} isNew={false} />
    </>
  )
}

function SongPicker({ onPick }: { onPick(song: BookSong): void }): ReactElement {
  const songbook = useSongbook('mine')
  const { height } = useWindowDimensions()
  const renderSong = useCallback(
    (song: BookSong) => (
      <Touchable onPress={() => onPick(song)} style={styles.song}>
        <SongLine song={song} />
      </Touchable>
    ),
    [onPick],
  )
  return (
    <View style={{ height: height * PICKER_SHARE }}>
      <Loaded query={songbook} loadingLabel="Loading your songbook">
        {book =>
          book.size > 0 ? (
            <SongList book={book} renderSong={renderSong} flush />
          ) : (
            <EmptyState
              icon={Music}
              title="Your songbook is empty"
              message="Add or import songs under Songbooks in the menu."
            />
          )
        }
      </Loaded>
    </View>
  )
}

const styles = StyleSheet.create({
  song: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
})
