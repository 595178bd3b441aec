import type { ReactElement } from 'react'
import type { DuplicateRow } from '@domain/csv/plan'
import type { SongInput } from '@domain/song'
import type { SkippedRow } from '@domain/song-import'
import { Artwork } from '@app/ui/kit/Artwork'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { SIZE } from '@app/ui/tokens'
import { withoutPaths } from './wording'

/** A song as a file would bring it. `note` takes the place of its code. */
export function SongItem({ song, note }: { song: SongInput; note?: string }): ReactElement {
  return (
    <Row>
      <Artwork seed={song.title} />
      <Column gap="hair" grow>
        <Text kind="strong" numberOfLines={1}>
          {song.title}
        </Text>
        <Text kind="detail" color="dim" numberOfLines={1}>
          by {song.artist}
        </Text>
      </Column>
      <Text kind="tag" color="dim" numberOfLines={2} style={{ maxWidth: 2 * SIZE.button }}>
        {note ?? song.code}
      </Text>
    </Row>
  )
}

export const DuplicateItem = ({ row }: { row: DuplicateRow }): ReactElement => (
  <SkippedItem row={{ ...row, text: `${row.title} by ${row.artist}` }} isFault={false} />
)

export const SkippedItem = ({
  row,
  isFault,
}: {
  row: SkippedRow
  isFault: boolean
}): ReactElement => (
  <ReasonItem
    reason={row.reason}
    text={withoutPaths(row.text)}
    place={`Row ${row.row} · line ${row.line}`}
    isFault={isFault}
  />
)

interface ReasonProps {
  reason: string
  text: string
  /** Where it stands in its file. */
  place?: string
  isFault: boolean
}

/** Something that was left out, and why. */
export function ReasonItem({ reason, text, place, isFault }: ReasonProps): ReactElement {
  return (
    <Column gap="hair">
      <Row style={{ alignItems: 'flex-start' }}>
        <Text kind="strong" color={isFault ? 'danger' : 'text'} style={{ flex: 1 }}>
          {reason}
        </Text>
        {place !== undefined && (
          <Text kind="detail" color="dim">
            {place}
          </Text>
        )}
      </Row>
      <Text kind="detail" color="dim" numberOfLines={2}>
        {text}
      </Text>
    </Column>
  )
}
