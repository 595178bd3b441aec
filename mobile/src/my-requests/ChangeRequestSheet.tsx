import { useState, type ReactElement } from 'react'
import { isWaiting, type SongRequest } from '@domain/request'
import { changesOf, type Draft } from '@app/requests/draft'
import { DraftFields } from '@app/requests/DraftFields'
import { useChangeMyRequest } from '@app/requests/hooks'
import { TOO_LATE_TO_CHANGE } from '@app/requests/wording'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Submit } from '@app/ui/kit/Submit'

interface Props {
  /** As it now stands, not as it was when the sheet opened. */
  request: SongRequest
  onClose(): void
}

const NAME_HINT = 'The host approves a new name before the stage screen shows it.'

export function ChangeRequestSheet({ request, onClose }: Props): ReactElement {
  const changing = useChangeMyRequest(request.id)
  const [draft, setDraft] = useState<Draft>({})
  const values = { ...request, ...draft }
  const changes = changesOf(request, draft)
  const canChange = isWaiting(request.status)
  const { title, artist } = request.songSnapshot
  return (
    <Sheet
      title={title}
      subtitle={artist}
      leading={<Artwork seed={title} />}
      unsaved={canChange && changes !== null}
      onClose={onClose}
    >
      {canChange ? (
        <>
          <DraftFields
            values={values}
            keyRemark="You keep your place"
            nameHint={request.status === 'accepted' ? NAME_HINT : undefined}
            onChange={change => setDraft(earlier => ({ ...earlier, ...change }))}
          />
          <Submit
            label="Save changes"
            write={changing}
            disabled={values.singerName.trim() === ''}
            onPress={() => (changes ? changing.mutate(changes, { onSuccess: onClose }) : onClose())}
          />
        </>
      ) : (
        <>
          <Notice message={TOO_LATE_TO_CHANGE[request.status]!} />
          <Button label="Back to My Requests" look="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  )
}
