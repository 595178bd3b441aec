import { useMemo, useState, type ReactElement } from 'react'
import type { HiddenFor } from '@domain/hiding'
import { formatCount } from '@domain/wording'
import { SongText } from '@app/songbook/list/SongText'
import { useRowStyles } from '@app/songbook/manage/OwnSongRow'
import { Button } from '@app/ui/kit/Button'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import type { Preview } from './preview'

const MORE = 50

const REASONS: Record<HiddenFor, string> = {
  explicit: 'Explicit',
  word: 'Word',
  artist: 'Artist',
  song: 'Song',
}

/** The first of the hidden songs, each with why it is hidden. */
export function HiddenPreview({
  preview,
  first,
}: {
  preview: Preview
  first: number
}): ReactElement {
  const styles = useRowStyles()
  const [shown, setShown] = useState(first)
  const entries = useMemo(() => [...preview.hidden], [preview])
  const left = entries.length - shown
  return (
    <Column gap="hair">
      {entries.slice(0, shown).map(([place, reason]) => {
        const { id, title, artist } = preview.book.songAt(place)
        return (
          <Row key={id} style={styles.row}>
            <SongText title={title} detail={artist} isNew={false} />
            <Pill label={REASONS[reason]} />
          </Row>
        )
      })}
      {left > 0 && (
        <Button
          label={
            left > MORE
              ? `Show ${MORE} more of ${formatCount(left)}`
              : `Show the other ${formatCount(left)}`
          }
          look="quiet"
          compact
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  )
}
