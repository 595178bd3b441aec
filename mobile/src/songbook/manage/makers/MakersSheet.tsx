import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import { useMemo, useState, type ReactElement } from 'react'
import { makersIn } from '@domain/search/book-details'
import { MAX_MAKERS } from '@domain/song-versions'
import { counted } from '@domain/wording'
import { useSongbook } from '@app/songbook/hooks'
import { IconButton } from '@app/ui/kit/Button'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { SPACE } from '@app/ui/tokens'
import { useMakers, useOrderMakers } from './hooks'

interface RowProps {
  maker: string
  place: number
  songCount: number
  onMove(place: number): void
}

function MakerRow({ maker, place, songCount, onMove }: RowProps): ReactElement {
  return (
    <Row gap="sm">
      <Text kind="strong" color="dim" style={{ minWidth: SPACE.xl }}>
        {place + 1}
      </Text>
      <Column gap="hair" grow>
        <Text kind="strong">{maker}</Text>
        <Text kind="detail" color="dim">
          {counted(songCount, 'song')}
        </Text>
      </Column>
      {place > 1 && (
        <IconButton label={`Put ${maker} first`} icon={ArrowUpToLine} onPress={() => onMove(0)} />
      )}
      {place > 0 && (
        <IconButton label={`Move ${maker} up`} icon={ArrowUp} onPress={() => onMove(place - 1)} />
      )}
    </Row>
  )
}

export function MakersSheet({ onClose }: { onClose(): void }): ReactElement {
  const book = useSongbook('mine')
  const saved = useMakers()
  const saving = useOrderMakers()
  const [draft, setDraft] = useState<string[] | null>(null)
  const counts = useMemo(
    () => new Map(book.data && makersIn(book.data).map(({ name, songs }) => [name, songs])),
    [book.data],
  )
  const order = [...new Set([...(draft ?? saved.data ?? []), ...counts.keys()])].slice(
    0,
    MAX_MAKERS,
  )

  function move(maker: string, place: number): void {
    const others = order.filter(other => other !== maker)
    setDraft([...others.slice(0, place), maker, ...others.slice(place)])
  }

  function onSaved(): void {
    toast('Order of makers saved')
    onClose()
  }

  const list = (): ReactElement =>
    order.length === 0 ? (
      <Text>No song has several codes that start with a maker's letters, as SC8123-04 does.</Text>
    ) : (
      <>
        <Column gap="sm">
          {order.map((maker, place) => (
            <MakerRow
              key={maker}
              maker={maker}
              place={place}
              songCount={counts.get(maker) ?? 0}
              onMove={to => move(maker, to)}
            />
          ))}
        </Column>
        <Submit
          label="Save this order"
          write={saving}
          onPress={() => saving.mutate(order, { onSuccess: onSaved })}
        />
      </>
    )

  return (
    <Sheet title="Order your makers" unsaved={draft !== null} onClose={onClose}>
      <Text kind="detail" color="dim">
        When a song has several versions, you cue the one whose maker is highest here, unless the
        singer picks another.
      </Text>
      <Loaded query={book} loadingLabel="Fetching your songbook">
        {() => (
          <Loaded query={saved} loadingLabel="Fetching your makers">
            {list}
          </Loaded>
        )}
      </Loaded>
    </Sheet>
  )
}
