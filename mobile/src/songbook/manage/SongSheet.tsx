import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { songSchema } from '@domain/schemas/song'
import type { SongFields } from '@domain/song'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { useNextField } from '@app/ui/kit/next-field'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'
import { useAddSong, useChangeSong, useDeleteSong } from './hooks'
import { draftOf, inputOf, type SavedSong } from './song-draft'
import { TagFields, VersionFields } from './SongDetailFields'

interface Props {
  /** As the book has it now. Null adds a song. */
  song: (SavedSong & { id: string }) | null
  /** It has left the book since the sheet opened. */
  isDeleted?: boolean
  /** What a new song's fields start with. */
  suggested?: { artist: string; title: string }
  onAdded?(): void
  onClose(): void
}

export function SongSheet({
  song,
  isDeleted = false,
  suggested,
  onAdded,
  onClose,
}: Props): ReactElement {
  const adding = useAddSong()
  const changing = useChangeSong()
  const deleting = useDeleteSong()
  const isDeletedElsewhere = isDeleted && !deleting.isPending && !deleting.isSuccess
  const saved = isDeletedElsewhere && !changing.isPending ? null : song
  const closeSaying = (message: string) => (): void => {
    toast(message)
    onClose()
  }

  function save(input: SongFields, changes: Partial<SongFields>): void {
    for (const write of [adding, changing, deleting]) if (write.isError) write.reset()
    function added(): void {
      onAdded?.()
      closeSaying(`Added ${input.title}`)()
    }
    if (!saved) return adding.mutate(input, { onSuccess: added })
    if (Object.keys(changes).length === 0) return onClose()
    changing.mutate(
      { songId: saved.id, changes },
      { onSuccess: ({ title }) => closeSaying(`Saved ${title}`)() },
    )
  }

  const form = useForm({
    initialValues: { ...draftOf(song), ...suggested },
    schema: songSchema,
    toInput: inputOf,
    onSubmit: save,
  })
  const [beforeTitle, titleField] = useNextField()
  const typing = { autoCorrect: false, onSubmitEditing: form.submit }

  async function remove({ id, title }: { id: string; title: string }): Promise<void> {
    const isWanted = await confirm({
      title: `Delete ${title}?`,
      message: 'Requests already made stay as they are. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      destructive: true,
    })
    if (isWanted) deleting.mutate(id, { onSuccess: closeSaying(`Deleted ${title}`) })
  }

  return (
    <Sheet title={song ? 'Edit song' : 'Add a song'} unsaved={form.dirty} onClose={onClose}>
      {isDeletedElsewhere && (
        <Notice tone="accent" message="This song has been deleted on another device." />
      )}
      <Field
        label="Artist"
        autoCapitalize="words"
        {...typing}
        {...form.field('artist')}
        {...(!song && beforeTitle)}
      />
      <Field
        label="Title"
        autoCapitalize="words"
        {...typing}
        {...form.field('title')}
        {...titleField}
      />
      <VersionFields form={form} />
      <TagFields form={form} />
      <ErrorNotice error={adding.error ?? (saved && (changing.error ?? deleting.error))} />
      <Column gap="sm">
        <Button
          label={saved ? 'Save song' : 'Add song'}
          writes
          busy={adding.isPending || changing.isPending}
          onPress={form.submit}
        />
        {saved && (
          <Button
            label="Delete song"
            icon={Trash2}
            look="danger"
            writes
            busy={deleting.isPending}
            onPress={() => remove(saved)}
          />
        )}
      </Column>
    </Sheet>
  )
}
