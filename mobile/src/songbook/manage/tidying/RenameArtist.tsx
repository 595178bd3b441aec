import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { artistNameSchema } from '@domain/schemas/tidying'
import { counted } from '@domain/wording'
import { newId } from '@app/lib/new-id'
import { ArtistList, type Artists } from '@app/songbook/manage/ArtistList'
import { useRowStyles } from '@app/songbook/manage/OwnSongRow'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { toast } from '@app/ui/kit/Toast'
import { Touchable } from '@app/ui/kit/Touchable'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { useTidy } from './hooks'

interface SheetProps {
  artists: Artists
  from: string
  onClose(): void
}

function RenameSheet({ artists, from, onClose }: SheetProps): ReactElement {
  const tidy = useTidy()
  const [tidyingId] = useState(newId)
  const form = useForm({
    initialValues: { artist: from },
    schema: artistNameSchema,
    onSubmit({ artist: to }) {
      if (to === from) return onClose()
      function onSuccess(): void {
        toast(`Renamed ${from} to ${to}`)
        onClose()
      }
      tidy.mutate({ tidyingId, renames: [{ from: [from], to }] }, { onSuccess })
    },
  })
  const to = form.values.artist.trim()
  const songs = artists.get(from)?.length ?? 0
  const joined = to === from ? undefined : artists.get(to)
  const isGone = songs === 0 && !tidy.isPending && !tidy.isSuccess

  return (
    <Sheet title={`Rename ${from}`} unsaved={form.dirty} onClose={onClose}>
      {isGone && <Notice tone="accent" message="This artist has no songs in your book now." />}
      <Field
        label="New name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        hint={
          joined
            ? `${to} has ${counted(joined.length, 'song')} already. A title that both have becomes one song, with the disc codes of both.`
            : 'You can undo this afterwards.'
        }
        {...form.field('artist')}
      />
      <ErrorNotice error={tidy.error} />
      <Button
        label={`Rename in ${counted(songs, 'song')}`}
        writes
        disabled={isGone}
        busy={tidy.isPending}
        onPress={form.submit}
      />
    </Sheet>
  )
}

export function RenameArtist({
  artists,
  typed,
}: {
  artists: Artists
  typed: string
}): ReactElement {
  const styles = useRowStyles()
  const colors = useColors()
  const [opened, setOpened] = useState<string | null>(null)
  return (
    <>
      <ArtistList
        artists={artists}
        typed={typed}
        renderArtist={(name, label) => (
          <Touchable onPress={() => setOpened(name)} style={styles.row}>
            {label}
            <Pencil size={SIZE.smallIcon} color={colors.dim} />
          </Touchable>
        )}
      />
      {opened !== null && (
        <RenameSheet artists={artists} from={opened} onClose={() => setOpened(null)} />
      )}
    </>
  )
}
