import { useNavigation } from '@react-navigation/native'
import { useMemo, useState, type ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/account'
import { SECOND } from '@domain/time'
import type { Venue } from '@domain/venue'
import { venueStatus } from '@domain/venue-status'
import { usePastSongs, useRepeats, useSubmitRequest } from '../../api/hooks/my-requests'
import { newId } from '../../api/new-id'
import { useAccount } from '../../state/account'
import { useNow } from '../../state/clock'
import { useOnline } from '../../state/connection'
import { Artwork } from '../kit/Artwork'
import { Button } from '../kit/Button'
import { Field } from '../kit/Field'
import { ErrorNotice, Notice } from '../kit/Notice'
import { usePreload } from '../kit/on-demand'
import { NewTag } from '../kit/Pill'
import { Sheet } from '../kit/Sheet'
import { Row } from '../kit/Stack'
import { MyRequests } from '../shell/screens'
import { KeyStepper } from './KeyStepper'
import { NoteField } from './NoteField'
import { keyRemark, rememberedKey, REPEAT_WARNINGS } from './wording'

interface Props {
  venue: Venue
  song: { id: string; artist: string; title: string; code?: string | null; isNew: boolean }
  onClose(): void
}

const NEEDED_NEXT = [MyRequests]

export default function RequestSheet({ venue, song, onClose }: Props): ReactElement {
  const navigation = useNavigation()
  const online = useOnline()
  usePreload(NEEDED_NEXT)
  const status = venueStatus(venue, useNow(SECOND))
  const isOpen = status.kind === 'open'
  const submitting = useSubmitRequest(venue.id)
  const repeat = useRepeats(isOpen ? venue.session?.id : undefined).data?.find(
    ({ songId }) => songId === song.id,
  )?.repeat
  const pastSongs = usePastSongs().data
  const remembered = useMemo(() => rememberedKey(pastSongs ?? [], song), [pastSongs, song])

  // One id for the sheet's life, so that a double tap or a retry makes one request.
  const [id] = useState(newId)
  const [chosenKey, setChosenKey] = useState<number>()
  const [note, setNote] = useState('')
  const [singerName, setSingerName] = useState(useAccount.getState().user?.displayName ?? '')
  const keyChange = chosenKey ?? remembered ?? 0
  const hasName = singerName.trim() !== ''

  function submit(): void {
    setChosenKey(keyChange)
    submitting.mutate(
      { id, sessionId: venue.session!.id, songId: song.id, keyChange, note, singerName },
      {
        onSuccess() {
          onClose()
          navigation.navigate('MyRequests', undefined, { pop: true })
        },
      },
    )
  }

  return (
    <Sheet
      title={song.title}
      subtitle={song.artist}
      leading={<Artwork seed={song.title} />}
      unsaved={note !== ''}
      onClose={onClose}
    >
      {song.isNew && (
        <Row>
          <NewTag />
        </Row>
      )}
      <KeyStepper
        value={keyChange}
        onChange={setChosenKey}
        remark={keyRemark(remembered, keyChange)}
      />
      <NoteField value={note} onChangeText={setNote} />
      <Field
        label="Singer name"
        value={singerName}
        onChangeText={setSingerName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        error={!hasName && 'The host needs a name to call.'}
      />
      {repeat && <Notice message={`${REPEAT_WARNINGS[repeat]} You can still ask for it.`} />}
      {!isOpen && status.detail !== null && <Notice message={status.detail} />}
      {online ? (
        <ErrorNotice error={submitting.error} />
      ) : (
        <Notice
          tone="danger"
          title="Offline"
          message="What you typed is kept here. Send it when you are back online."
        />
      )}
      <Button
        label={isOpen ? 'Send request' : status.label}
        writes
        disabled={!isOpen || !hasName}
        busy={submitting.isPending}
        onPress={submit}
      />
    </Sheet>
  )
}
