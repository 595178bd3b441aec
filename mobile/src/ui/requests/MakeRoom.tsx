import type { ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { Button } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { ErrorNotice } from '../kit/Notice'
import { Column, Row } from '../kit/Stack'
import { useCancel } from './use-cancel'
import { STATUS_LABELS } from './wording'

/** At the limit, a waiting request can be cancelled without leaving the draft. */
export function MakeRoom({ waiting }: { waiting: SongRequest[] }): ReactElement {
  return (
    <Column gap="sm" role="group" aria-label="Make room for this one">
      <Copy kind="section" color="dim">
        Make room for this one
      </Copy>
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
          <Copy kind="strong" numberOfLines={2}>
            {title}
          </Copy>
          <Copy kind="detail" color="dim">
            {request.position === null
              ? STATUS_LABELS[request.status]
              : `Position ${request.position}`}
          </Copy>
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
