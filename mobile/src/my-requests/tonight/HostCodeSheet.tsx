import { useState, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { handOverSchema } from '@domain/schemas/rotation'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { Sheet } from '@app/ui/kit/Sheet'
import { Submit } from '@app/ui/kit/Submit'
import { toast } from '@app/ui/kit/Toast'
import { useRedeemCode } from './hooks'

interface Props {
  requests: SongRequest[]
  onClose(): void
}

export default function HostCodeSheet({ requests, onClose }: Props): ReactElement {
  const [known] = useState(requests)
  const redeeming = useRedeemCode(known)
  const form = useForm({
    initialValues: { code: '' },
    schema: handOverSchema,
    onSubmit: ({ code }) =>
      redeeming.mutate(code, {
        onSuccess() {
          toast('Your requests are on this phone now')
          onClose()
        },
      }),
  })
  return (
    <Sheet
      title="Get your place back"
      subtitle="Lost your page, or asked on paper? The host can give you a code that moves your requests to this phone."
      onClose={onClose}
    >
      <Field
        label="Code from the host"
        {...form.field('code')}
        placeholder="XXXX-XXXX"
        maxLength={20}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Submit label="Move my requests here" write={redeeming} onPress={form.submit} />
    </Sheet>
  )
}
