import { useState, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { useChangeMyRequest } from '../../api/hooks/my-requests'
import { Artwork } from '../kit/Artwork'
import { Sheet } from '../kit/Sheet'
import { Submit } from '../kit/Submit'
import { KeyStepper } from './KeyStepper'
import { NoteField } from './NoteField'

interface Props {
  request: SongRequest
  onClose(): void
}

export function ChangeRequestSheet({ request, onClose }: Props): ReactElement {
  const changing = useChangeMyRequest(request.id)
  const [keyChange, setKeyChange] = useState(request.keyChange)
  const [note, setNote] = useState(request.note)
  const { title, artist } = request.songSnapshot
  return (
    <Sheet
      title={title}
      subtitle={artist}
      leading={<Artwork seed={title} />}
      unsaved={note !== request.note}
      onClose={onClose}
    >
      <KeyStepper value={keyChange} onChange={setKeyChange} remark="You keep your place" />
      <NoteField value={note} onChangeText={setNote} />
      <Submit
        label="Save changes"
        write={changing}
        onPress={() => changing.mutate({ keyChange, note }, { onSuccess: onClose })}
      />
    </Sheet>
  )
}
