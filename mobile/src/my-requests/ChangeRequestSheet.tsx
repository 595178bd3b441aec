import { useMemo, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { songWithId } from '@domain/search/find'
import { DraftFields } from '@app/requests/DraftFields'
import { EditSheet } from '@app/requests/EditSheet'
import { useChangeMyRequest, usePastSongs } from '@app/requests/hooks'
import { keyRemark, lastTimeOf, rememberedKey } from '@app/requests/key-memory'
import { useRequestEdit } from '@app/requests/use-request-edit'
import { versionAmong, VersionPicker } from '@app/requests/VersionPicker'
import { TOO_LATE_TO_CHANGE } from '@app/requests/wording'
import { useSongbook } from '@app/songbook/hooks'

interface Props {
  request: SongRequest
  names: string[]
  onClose(): void
}

const NAME_HINT = 'The host approves a new name before the stage screen shows it.'
const PARTNER_HINT = 'If you name someone else, the link that you gave out ends.'

export function ChangeRequestSheet({ request, names, onClose }: Props): ReactElement {
  const pastSongs = usePastSongs().data ?? []
  const editing = useRequestEdit(request, other =>
    versionAmong(other, lastTimeOf(pastSongs, other)?.code),
  )
  const book = useSongbook(request.venueId).data
  const inBook = useMemo(() => book && songWithId(book, request.songId), [book, request.songId])
  const song = editing.newSong ?? inBook
  const lastTime = editing.newSong ? lastTimeOf(pastSongs, editing.newSong) : undefined
  const message = TOO_LATE_TO_CHANGE[request.status]
  return (
    <EditSheet
      request={request}
      editing={editing}
      saving={useChangeMyRequest(request.id)}
      keyFor={other => rememberedKey(lastTimeOf(pastSongs, other))}
      tooLate={message ? { message } : null}
      remark="You keep your place"
      closeLabel="Back to My Requests"
      onClose={onClose}
    >
      <DraftFields
        values={editing.values}
        keyRemark={keyRemark(lastTime, editing.values.keyChange)}
        names={names}
        nameHint={request.status === 'accepted' ? NAME_HINT : undefined}
        partnerHint={request.partner && PARTNER_HINT}
        onChange={editing.edit}
      />
      {song && (
        <VersionPicker
          song={song}
          code={editing.values.code}
          onChange={code => editing.edit({ code })}
        />
      )}
    </EditSheet>
  )
}
