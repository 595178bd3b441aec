import { useState, type ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/account'
import { walkUpSchema } from '@domain/schemas/request'
import type { BookSong } from '@domain/search/songbook'
import type { Session } from '@domain/venue'
import { newId } from '@app/lib/new-id'
import type { QueueItem } from '@app/queue/board'
import { useAddWalkUp } from '@app/queue/hooks'
import { SlipSingers, type SlipSinger } from '@app/queue/rotation/SlipSingers'
import { NoteField } from '@app/requests/DraftFields'
import { KeyStepper } from '@app/requests/KeyStepper'
import { SongLine, SongPicker } from '@app/requests/SongPicker'
import { versionAmong, VersionPicker } from '@app/requests/VersionPicker'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { toast } from '@app/ui/kit/Toast'
import { useIsWide } from '@app/ui/theme'

interface Props {
  session: Session
  queue: QueueItem[]
  onClose(): void
}

export function WalkUpSheet({ session, queue, onClose }: Props): ReactElement {
  const [id] = useState(newId)
  const [song, setSong] = useState<BookSong | null>(null)
  const [picked, setPicked] = useState<string>()
  const code = song ? versionAmong(song, picked) : undefined
  const wide = useIsWide()
  const adding = useAddWalkUp()
  const form = useForm({
    initialValues: {
      singerName: '',
      patronId: undefined as string | undefined,
      keyChange: 0,
      note: '',
    },
    schema: walkUpSchema,
    toInput: values => ({
      ...values,
      id,
      sessionId: session.id,
      songId: song?.id,
      code,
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

  const setSinger = ({ singerName, patronId }: SlipSinger): void =>
    void form.setValues(values => ({ ...values, singerName, patronId }))

  // Its reply was lost. The sheet stays open, since the host may have corrected it meanwhile.
  const added = adding.isError && queue.find(({ request }) => request.id === id)?.request

  const isClosed = session.state !== 'open'

  return (
    <Sheet
      title="Add a walk-up"
      subtitle={
        song
          ? 'They go straight into the queue'
          : 'For a paper slip, or a singer with no phone. Pick their song.'
      }
      unsaved={form.dirty}
      onClose={onClose}
    >
      {isClosed && (
        <Notice
          tone="accent"
          title="Requests are closed"
          message="Nobody can join the queue until they are opened again."
        />
      )}
      {song ? (
        <>
          <Row>
            <SongLine song={{ ...song, code: code ?? song.code }} />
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
            onChangeText={singerName => setSinger({ singerName })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoFocus={wide}
            onSubmitEditing={form.submit}
          />
          <SlipSingers sessionId={session.id} singer={form.values} onChange={setSinger} />
          <KeyStepper
            value={form.values.keyChange}
            onChange={keyChange => void form.setFieldValue('keyChange', keyChange)}
          />
          <VersionPicker song={song} code={code} onChange={setPicked} />
          <NoteField {...form.field('note')} />
          {added && (
            <Notice
              tone="success"
              message={`That went through: ${added.singerName} is at position ${added.position}.`}
            />
          )}
          <Submit
            label={added ? 'Save and close' : 'Add to the queue'}
            disabled={isClosed}
            write={{
              ...adding,
              error: added && adding.error?.status === null ? null : adding.error,
            }}
            onPress={form.submit}
          />
        </>
      ) : (
        !isClosed && <SongPicker source={session.venueId} onPick={setSong} />
      )}
    </Sheet>
  )
}
