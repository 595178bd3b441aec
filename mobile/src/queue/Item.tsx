import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import type { SongRequest } from '@domain/request'
import { KeyBadge } from '@app/requests/KeyBadge'
import { Artwork } from '@app/ui/kit/Artwork'
import { IconButton } from '@app/ui/kit/Button'
import { NewTag, Pill } from '@app/ui/kit/Pill'
import { Sheet } from '@app/ui/kit/Sheet'
import type { SheetProps } from '@app/ui/kit/SheetPanel'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import type { QueueItem } from './board'
import { ReachMark } from './calling/ReachMark'
import { describeItem, remarksOn } from './wording'

/** The card that one request stands on: lemon when its song is new. */
export function ItemCard({ item, style, ...view }: { item: QueueItem } & ViewProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      role="group"
      aria-label={describeItem(item)}
      {...view}
      style={[styles.card, item.request.isNewSong && styles.newSong, style]}
    />
  )
}

/** Who sings what, and all else that the host must know of it but the key. */
export function ItemText({ item: { request, singer } }: { item: QueueItem }): ReactElement {
  const { title, artist } = request.songSnapshot
  return (
    <Column gap="xs">
      <View>
        <Text kind="heading">{singer}</Text>
        <Text kind="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text kind="detail" color="dim" numberOfLines={1}>
          {artist}
        </Text>
      </View>
      <Tags request={request} />
      {request.note !== '' && <Text kind="detail">“{request.note}”</Text>}
    </Column>
  )
}

export function ItemSummary({ item }: { item: QueueItem }): ReactElement {
  return (
    <Row gap="sm" style={useStyles().summary}>
      <Column grow>
        <ItemText item={item} />
      </Column>
      <KeyBadge keyChange={item.request.keyChange} />
    </Row>
  )
}

function Tags({ request }: { request: SongRequest }): ReactElement {
  const styles = useStyles()
  const { code } = request.songSnapshot
  const { changes, repeat } = remarksOn(request)
  return (
    <Row gap="sm" wrap style={styles.tags}>
      {code ? (
        <Text kind="strong" style={styles.code}>
          {code}
        </Text>
      ) : null}
      {request.isNewSong && <NewTag />}
      {request.status === 'accepted' && (
        <View style={styles.reach}>
          <ReachMark request={request} />
        </View>
      )}
      {changes.map(change => (
        <Pill key={change} label={change} tone="accent" icon={Pencil} />
      ))}
      {repeat !== null && <Pill label={repeat} />}
    </Row>
  )
}

const useStyles = themed(colors => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  newSong: { borderColor: colors.lemon, backgroundColor: colors.lemonTint },
  summary: { alignItems: 'flex-start' },
  tags: { rowGap: SPACE.xs },
  // Room for its longest wording, so that a phone going out of reach never rewraps the row.
  reach: { minWidth: 2 * SIZE.target + SPACE.xs },
  code: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair / 2,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.outline,
    fontVariant: ['tabular-nums'],
  },
}))

export function MoreButton({ item }: { item: QueueItem }): ReactElement {
  const { open } = useQueueActions()
  return (
    <IconButton
      label={`More for ${describeItem(item)}`}
      icon={Ellipsis}
      look="bare"
      onPress={() => open({ kind: 'actions', item })}
    />
  )
}

/** A sheet about one request, headed by its song. */
export function ItemSheet({ item, ...sheet }: SheetProps & { item: QueueItem }): ReactElement {
  const { title, artist } = item.request.songSnapshot
  return <Sheet subtitle={`${title} · ${artist}`} leading={<Artwork seed={title} />} {...sheet} />
}
