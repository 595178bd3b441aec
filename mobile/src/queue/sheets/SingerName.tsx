import Joi from 'joi'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { displayName } from '@domain/schemas/account'
import { NameField } from '@app/account/fields'
import { useNameSinger } from '@app/queue/moderation'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { toast } from '@app/ui/kit/Toast'

const ACTION = { compact: true, writes: true } as const

const nameSchema = Joi.object<{ name: string }, true>({ name: displayName.required() })

/** Draws nothing unless the singer has changed their name since the request was accepted. */
export function NameApproval({ request }: { request: SongRequest }): ReactElement | null {
  const naming = useNameSinger(request)
  const { singerName, renamed } = request
  if (!renamed?.awaitsApproval) return null
  const choice = (name: string): { busy: boolean; onPress(): void } => ({
    busy: naming.isPending && naming.variables === name,
    onPress: () => naming.mutate(name, { onSuccess: () => toast(`The name is ${name}`) }),
  })
  return (
    <Notice
      tone="accent"
      icon={Pencil}
      title={`${renamed.from} wants to be called ${singerName}`}
      message={`The stage screen shows ${renamed.from} until you approve.`}
    >
      <Row gap="sm" wrap>
        <Button {...ACTION} {...choice(singerName)} label={`Approve ${singerName}`} icon={Check} />
        <Button
          {...ACTION}
          {...choice(renamed.from)}
          label={`Keep ${renamed.from}`}
          look="secondary"
        />
      </Row>
      <ErrorNotice error={naming.error} />
    </Notice>
  )
}

export function EditName({ request }: { request: SongRequest }): ReactElement {
  const [editing, setEditing] = useState(false)
  return editing ? (
    <NameForm request={request} onSaved={() => setEditing(false)} />
  ) : (
    <Button
      {...ACTION}
      label="Edit name"
      look="secondary"
      icon={Pencil}
      onPress={() => setEditing(true)}
    />
  )
}

function NameForm({ request, onSaved }: { request: SongRequest; onSaved(): void }): ReactElement {
  const naming = useNameSinger(request)
  // The field must not follow the singer, or Save would approve a name that the host has not read.
  const [initialValues] = useState({ name: request.singerName })
  const form = useForm({
    initialValues,
    schema: nameSchema,
    onSubmit: ({ name }) => naming.mutate(name, { onSuccess: onSaved }),
  })
  return (
    <Column gap="sm">
      <NameField
        label="Singer name"
        hint={
          request.walkUp ? 'For this request.' : 'For this request. The singer sees the change.'
        }
        autoComplete="off"
        autoFocus
        {...form.field('name')}
        onSubmitEditing={form.submit}
      />
      <Submit label="Save name" write={naming} onPress={form.submit} />
    </Column>
  )
}
