import DoorOpen from 'lucide-react-native/icons/door-open'
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement, ReactNode } from 'react'
import { describeKey, formatKey } from '@domain/key-change'
import type { SongRequest } from '@domain/request'
import { OpenkjMark } from '@app/openkj/InOpenkj'
import { PlainView } from '@app/platform/plain-parts'
import type { PlainViewProps } from '@app/platform/plain-props'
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
import { describeItem, remarksOn, whoSings } from './wording'

/** The card that one request stands on: lemon, with a bar down its side, when its song is new. */
export function ItemCard({
  item,
  style,
  children,
  ...view
}: { item: QueueItem } & PlainViewProps): ReactElement {
  const styles = useStyles()
  const { isNewSong } = item.request
  return (
    <PlainView
      role="group"
      aria-label={describeItem(item)}
      {...view}
      style={[styles.card, isNewSong && styles.newSong, style]}
    >
      {isNewSong && <PlainView style={styles.bar} />}
      {children}
    </PlainView>
  )
}

/** All that the host must know of a request. `trailing` ends the singer's line. */
export function ItemText({
  item,
  trailing,
}: {
  item: QueueItem
  trailing?: ReactNode
}): ReactElement {
  const styles = useStyles()
  const { request } = item
  return (
    <Column gap="xs">
      <Column gap="hair">
        <Row gap="sm" wrap style={styles.tags}>
          <Text kind="heading" style={styles.shrinks}>
            {whoSings(item)}
          </Text>
          <KeyTag keyChange={request.keyChange} />
          {trailing && <PlainView style={styles.trailing}>{trailing}</PlainView>}
        </Row>
        <SongName request={request} />
      </Column>
      <Row gap="sm" wrap style={styles.tags}>
        <Code request={request} />
        {request.isNewSong && <NewTag />}
        {request.status === 'accepted' && (
          <PlainView style={styles.reach}>
            <ReachMark request={request} />
          </PlainView>
        )}
        <Remarks request={request} />
      </Row>
    </Column>
  )
}

function SongName({ request }: { request: SongRequest }): ReactElement {
  const { title, artist } = request.songSnapshot
  return (
    <Text kind="detail" color="dim" numberOfLines={3}>
      <Text kind="strong">{title}</Text> · {artist}
    </Text>
  )
}

/** The original key shows nothing, so that a change stands out. */
export function KeyTag({ keyChange }: { keyChange: number }): ReactElement | null {
  const styles = useStyles()
  if (keyChange === 0) return null
  return (
    <Row
      accessible
      role="img"
      aria-label={`Key: ${describeKey(keyChange)}`}
      gap="xs"
      style={styles.key}
    >
      <Text kind="tag" color="ground">
        Key
      </Text>
      <Text kind="heading" color="ground">
        {formatKey(keyChange)}
      </Text>
    </Row>
  )
}

/** What to cue. */
export function Code({ request }: { request: SongRequest }): ReactElement | null {
  const styles = useStyles()
  const { code } = request.songSnapshot
  return code ? (
    <Text kind="strong" style={styles.code}>
      {code}
    </Text>
  ) : null
}

/** What only some requests have, for a row that wraps: absence, changes, a repeat and the note. */
export function Remarks({ request }: { request: SongRequest }): ReactElement {
  const styles = useStyles()
  const { changes, repeat } = remarksOn(request)
  return (
    <>
      {request.away && <Pill label="Away" tone="danger" icon={DoorOpen} />}
      {request.missedCall && <Pill label="Missed a call" />}
      {request.status !== 'pending' && <OpenkjMark request={request} />}
      {changes.map(change => (
        <Pill key={change} label={change} tone="accent" icon={Pencil} />
      ))}
      {repeat !== null && (
        <Text kind="tag" color="accentText">
          {repeat}
        </Text>
      )}
      {request.note !== '' && (
        <Text kind="detail" style={styles.shrinks}>
          “{request.note}”
        </Text>
      )}
    </>
  )
}

const useStyles = themed(colors => ({
  card: {
    position: 'relative',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  newSong: { backgroundColor: colors.lemonTint },
  bar: {
    position: 'absolute',
    top: SPACE.sm,
    bottom: SPACE.sm,
    left: SPACE.xs,
    width: SIZE.rail,
    borderRadius: RADIUS.round,
    backgroundColor: colors.lemon,
  },
  shrinks: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
  tags: { rowGap: SPACE.xs },
  // Room for its longest wording, so that a phone going out of reach never rewraps the row.
  reach: { minWidth: 2 * SIZE.target + SPACE.xs },
  key: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.small, backgroundColor: colors.text },
  code: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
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
