import type { ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useCancel } from './use-cancel'
import { STATUS_LABELS } from './wording'

/** At the limit, a waiting request can be cancelled without leaving the draft. */
export function MakeRoom({ waiting }: { waiting: SongRequest[] }): ReactElement {
  return (
    <Column gap="sm" role="group" aria-label="Make room for this one">
      <Text kind="section" color="dim">
        Make room for this one
      </Text>
      {waiting.map(request => (
        <WaitingRow key={request.id} request={request} />
      ))}
    </Column>
  )
}

function WaitingRow({ request }: { request: SongRequest }): ReactElement {
  const [askToCancel, cancelling] = useCancel(request)
  const { title } = request.songSnapshot
  return (
    <>
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text kind="detail" color="dim">
            {request.position === null
              ? STATUS_LABELS[request.status]
              : `Position ${request.position}`}
          </Text>
        </Column>
        <Button
          label="Cancel"
          aria-label={`Cancel ${title}`}
          look="danger"
          compact
          writes
          busy={cancelling.isPending}
          onPress={askToCancel}
        />
      </Row>
      <ErrorNotice error={cancelling.error} />
    </>
  )
}
