import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { useEditRequest } from '@app/queue/use-edit-request'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Row } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'

/** Draws nothing unless the singer has set a name or a partner since the request was accepted. */
export function NameApproval({ request }: { request: SongRequest }): ReactElement {
  const { singerName, renamed, partner } = request
  return (
    <>
      {renamed?.awaitsApproval && (
        <Approval
          request={request}
          field="singerName"
          title={`${renamed.from} wants to be called ${singerName}`}
          wanted={singerName}
          shown={renamed.from}
        />
      )}
      {partner && partner.name !== partner.approvedName && partner.answer !== 'declined' && (
        <Approval
          request={request}
          field="partnerName"
          title={`${singerName} wants to sing with ${partner.name}`}
          wanted={partner.name}
          shown={partner.approvedName ?? ''}
        />
      )}
    </>
  )
}

interface Props {
  request: SongRequest
  field: 'singerName' | 'partnerName'
  title: string
  wanted: string
  /** What the room sees meanwhile. Empty for no partner. */
  shown: string
}

function Approval({ request, field, title, wanted, shown }: Props): ReactElement {
  const naming = useEditRequest(request)
  const choice = (name: string): object => ({
    compact: true,
    writes: true,
    busy: naming.isPending && naming.variables[field] === name,
    onPress: () =>
      naming.mutate(
        { [field]: name },
        { onSuccess: () => toast(name ? `The name is ${name}` : 'No partner') },
      ),
  })
  return (
    <Notice
      tone="accent"
      icon={Pencil}
      title={title}
      message={
        shown
          ? `The stage screen shows ${shown} until you approve.`
          : 'The stage screen shows no partner until you approve.'
      }
    >
      <Row gap="sm" wrap>
        <Button {...choice(wanted)} label={`Approve ${wanted}`} icon={Check} />
        <Button
          {...choice(shown)}
          label={shown ? `Keep ${shown}` : 'No partner'}
          look="secondary"
        />
      </Row>
      <ErrorNotice error={naming.error} />
    </Notice>
  )
}
