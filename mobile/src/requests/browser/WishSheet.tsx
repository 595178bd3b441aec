import type { ReactElement } from 'react'
import { MAX_WISH_LENGTH } from '@domain/highlights'
import { wishSchema } from '@domain/schemas/wish'
import { useSendWish } from '@app/songbook/wishes'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Text } from '@app/ui/kit/Text'

interface Props {
  venueId: string
  searched: string
  onSent(): void
  onClose(): void
}

export default function WishSheet({ venueId, searched, onSent, onClose }: Props): ReactElement {
  const sending = useSendWish(venueId)
  const form = useForm({
    initialValues: { title: [...searched].slice(0, MAX_WISH_LENGTH).join(''), artist: '' },
    schema: wishSchema,
    onSubmit: wish => sending.mutate(wish, { onSuccess: onSent }),
  })
  const typing = { autoCapitalize: 'words', onSubmitEditing: form.submit } as const
  return (
    <Sheet title="Ask the host for it" unsaved={form.dirty} onClose={onClose}>
      <Text kind="detail" color="dim">
        The host sees the song and how many people asked, but not who. It does not put you in the
        queue.
      </Text>
      <Field label="Song" {...typing} {...form.field('title')} />
      <Field label="Artist" hint="Optional." {...typing} {...form.field('artist')} />
      <ErrorNotice error={sending.error} />
      <Button label="Send to the host" writes busy={sending.isPending} onPress={form.submit} />
    </Sheet>
  )
}
