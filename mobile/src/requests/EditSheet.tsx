import Music from 'lucide-react-native/icons/music'
import { useState, type ReactElement, type ReactNode } from 'react'
import type { RequestChange, SongRequest } from '@domain/request'
import type { BookSong } from '@domain/search/songbook'
import type { Write } from '@app/api/write'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { SongPicker } from './SongPicker'
import type { RequestEdit } from './use-request-edit'

interface Props {
  /** As it now stands, not as it was when the sheet opened. */
  request: SongRequest
  editing: RequestEdit
  saving: Write<RequestChange, SongRequest>
  /** The key on which another song starts. Left out, the song cannot be changed. */
  keyFor?(song: BookSong): number
  /** Why nothing can be changed any more. */
  tooLate?: { title?: string; message: string } | null
  /** Above the fields. */
  remark: string
  closeLabel: string
  onClose(): void
  /** The fields. */
  children: ReactNode
}

/** Changes a request in place, for its singer or its host. */
export function EditSheet({
  request,
  editing,
  saving,
  keyFor,
  tooLate,
  onClose,
  ...props
}: Props): ReactElement {
  const [isPicking, setPicking] = useState(false)
  const { changes, values } = editing
  const { title, artist } = (!tooLate && editing.newSong) || request.songSnapshot

  function content(): ReactElement {
    if (tooLate) {
      return (
        <>
          <Notice {...tooLate} />
          <Button label={props.closeLabel} look="secondary" onPress={onClose} />
        </>
      )
    }
    if (isPicking && keyFor) {
      return (
        <>
          <SongPicker
            source={request.venueId}
            onPick={song => {
              editing.pick(song, keyFor(song))
              saving.reset()
              setPicking(false)
            }}
          />
          <Button
            label="Keep this song"
            look="secondary"
            compact
            onPress={() => setPicking(false)}
          />
        </>
      )
    }
    return (
      <>
        <Row gap="sm" wrap>
          <Text kind="detail" color="dim" style={{ flexGrow: 1, flexShrink: 1, flexBasis: '35%' }}>
            {editing.newSong ? `In place of ${request.songSnapshot.title}` : props.remark}
          </Text>
          {keyFor && (
            <Button
              label="Change song"
              icon={Music}
              look="secondary"
              compact
              onPress={() => setPicking(true)}
            />
          )}
        </Row>
        {props.children}
        <Submit
          label="Save changes"
          write={saving}
          disabled={values.singerName.trim() === ''}
          onPress={() => (changes ? saving.mutate(changes, { onSuccess: onClose }) : onClose())}
        />
      </>
    )
  }

  return (
    <Sheet
      title={title}
      subtitle={artist}
      leading={<Artwork seed={title} />}
      unsaved={!tooLate && changes !== null}
      onClose={onClose}
    >
      {content()}
    </Sheet>
  )
}
