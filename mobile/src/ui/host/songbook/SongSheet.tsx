import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { songSchema } from '@domain/schemas/song'
import type { SongInput } from '@domain/song'
import { useDeleteSong, useSaveSong } from '../../../api/hooks/own-songs'
import { Button } from '../../kit/Button'
import { confirm } from '../../kit/Dialog'
import { Field } from '../../kit/Field'
import { useForm } from '../../kit/forms'
import { ErrorNotice } from '../../kit/Notice'
import { Sheet } from '../../kit/Sheet'
import { Column } from '../../kit/Stack'
import { toast } from '../../kit/Toast'

export const confirmDelete = (what: string): Promise<boolean> =>
  confirm({
    title: `Delete ${what}?`,
    message: 'Requests already made stay as they are. This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    destructive: true,
  })

interface Props {
  /** Null adds a song. */
  song: (SongInput & { id: string }) | null
  onClose(): void
}

export function SongSheet({ song, onClose }: Props): ReactElement {
  const saving = useSaveSong(song?.id)
  const deleting = useDeleteSong()
  const closeSaying = (message: string) => (): void => {
    toast(message)
    onClose()
  }
  const form = useForm({
    initialValues: { artist: song?.artist ?? '', title: song?.title ?? '', code: song?.code ?? '' },
    schema: songSchema,
    onSubmit: input =>
      saving.mutate(input, {
        onSuccess: closeSaying(`${song ? 'Saved' : 'Added'} ${input.title}`),
      }),
  })
  const typing = { autoCorrect: false, onSubmitEditing: form.submit }

  async function remove({ id, title }: { id: string; title: string }): Promise<void> {
    if (await confirmDelete(title))
      deleting.mutate(id, { onSuccess: closeSaying(`Deleted ${title}`) })
  }

  return (
    <Sheet title={song ? 'Edit song' : 'Add a song'} unsaved={form.dirty} onClose={onClose}>
      <Field label="Artist" autoCapitalize="words" {...typing} {...form.field('artist')} />
      <Field label="Title" autoCapitalize="words" {...typing} {...form.field('title')} />
      <Field
        label="Disc code"
        hint="Optional. You see it on each request, to cue the song."
        autoCapitalize="characters"
        {...typing}
        {...form.field('code')}
      />
      <ErrorNotice error={saving.error ?? deleting.error} />
      <Column gap="sm">
        <Button
          label={song ? 'Save song' : 'Add song'}
          writes
          busy={saving.isPending}
          onPress={form.submit}
        />
        {song && (
          <Button
            label="Delete song"
            icon={Trash2}
            look="danger"
            writes
            busy={deleting.isPending}
            onPress={() => remove(song)}
          />
        )}
      </Column>
    </Sheet>
  )
}
