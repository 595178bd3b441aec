import type { ReactElement } from 'react'
import { isWaiting } from '@domain/request'
import type { CurrentItem } from '@app/queue/board'
import { useEditRequest } from '@app/queue/use-edit-request'
import { whyOver } from '@app/queue/wording'
import { NameFields, NoteField } from '@app/requests/DraftFields'
import { EditSheet } from '@app/requests/EditSheet'
import { KeyStepper } from '@app/requests/KeyStepper'
import { useRequestEdit } from '@app/requests/use-request-edit'

/** Once the singer is called, the key and the names can still be set at the booth. */
export function EditRequestSheet({
  item,
  onClose,
}: {
  item: CurrentItem
  onClose(): void
}): ReactElement {
  const { request, singer } = item
  const editing = useRequestEdit(request)
  const { values, edit } = editing
  const waits = isWaiting(request.status)
  return (
    <EditSheet
      request={request}
      editing={editing}
      saving={useEditRequest(request)}
      keyFor={waits ? () => 0 : undefined}
      tooLate={whyOver(item)}
      remark={
        waits
          ? `${singer} keeps their place`
          : `${singer} is up next, so the song and note stay as they are.`
      }
      closeLabel="Back to the queue"
      onClose={onClose}
    >
      <KeyStepper value={values.keyChange} onChange={keyChange => edit({ keyChange })} />
      {waits && <NoteField value={values.note} onChangeText={note => edit({ note })} />}
      <NameFields
        values={values}
        nameHint={
          request.walkUp
            ? 'For this request.'
            : 'For this request. The singer sees what you change.'
        }
        onChange={edit}
      />
    </EditSheet>
  )
}
