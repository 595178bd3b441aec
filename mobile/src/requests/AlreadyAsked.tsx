import type { ReactElement } from 'react'
import { isWaiting, type SongRequest } from '@domain/request'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { changesOf, type Draft } from './draft'
import { useChangeMyRequest } from './hooks'
import { describeAsked } from './wording'

interface Props {
  request: SongRequest
  /** What the patron has set in the sheet. */
  draft: Draft
  onDone(): void
  /** Left out where a second request would be refused. */
  onAskAgain?(): void
}

/** Takes the place of Send, so that a second request for a song is never made by mistake. */
export function AlreadyAsked({ request, draft, onDone, onAskAgain }: Props): ReactElement {
  const changing = useChangeMyRequest(request.id)
  const changes = isWaiting(request.status) && changesOf(request, draft)
  return (
    <>
      <Notice
        tone="accent"
        title="You have already asked for this"
        message={describeAsked(request)}
      />
      <Column gap="sm">
        {changes ? (
          <Submit
            label="Change my request"
            write={changing}
            onPress={() => changing.mutate(changes, { onSuccess: onDone })}
          />
        ) : (
          <Button label="See my request" onPress={onDone} />
        )}
        {onAskAgain && (
          <Button label="Ask for it a second time" look="quiet" writes onPress={onAskAgain} />
        )}
      </Column>
    </>
  )
}
