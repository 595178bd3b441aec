import type { ReactElement } from 'react'
import type { SongInput } from '@domain/song'
import type { SkippedRow } from '@domain/song-import'
import { Artwork } from '../../kit/Artwork'
import { Copy } from '../../kit/Copy'
import { Column, Row } from '../../kit/Stack'
import { SIZE } from '../../tokens'

/** A song as a file would bring it. `note` takes the place of its code. */
export function SongItem({ song, note }: { song: SongInput; note?: string }): ReactElement {
  return (
    <Row>
      <Artwork seed={song.title} />
      <Column gap="hair" grow>
        <Copy kind="strong" numberOfLines={1}>
          {song.title}
        </Copy>
        <Copy kind="detail" color="dim" numberOfLines={1}>
          by {song.artist}
        </Copy>
      </Column>
      <Copy kind="tag" color="dim" numberOfLines={2} style={{ maxWidth: 2 * SIZE.button }}>
        {note ?? song.code}
      </Copy>
    </Row>
  )
}

export function SkippedItem({ row, isFault }: { row: SkippedRow; isFault: boolean }): ReactElement {
  return (
    <Column gap="hair">
      <Row style={{ alignItems: 'flex-start' }}>
        <Copy kind="strong" color={isFault ? 'danger' : 'text'} style={{ flex: 1 }}>
          {row.reason}
        </Copy>
        <Copy kind="detail" color="dim">
          Row {row.row} · line {row.line}
        </Copy>
      </Row>
      <Copy kind="detail" color="dim" numberOfLines={2}>
        {row.text}
      </Copy>
    </Column>
  )
}
