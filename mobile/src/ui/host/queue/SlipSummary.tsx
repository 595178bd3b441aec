import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import type { SongRequest } from '@domain/request'
import { ReachMark } from '../../alerts/ReachMark'
import { Copy } from '../../kit/Copy'
import { NewTag, Pill } from '../../kit/Pill'
import { Column, Row } from '../../kit/Stack'
import { KeyBadge } from '../../requests/KeyBadge'
import { themed } from '../../theme'
import { RADIUS, SIZE, SPACE } from '../../tokens'
import type { Slip } from './board'
import { describeSlip, remarksOn } from './queue-copy'

/** The card that one request stands on: lemon when its song is new. */
export function SlipCard({ slip, style, ...view }: { slip: Slip } & ViewProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      role="group"
      aria-label={describeSlip(slip)}
      {...view}
      style={[styles.card, slip.request.isNewSong && styles.newSong, style]}
    />
  )
}

/** Who sings what, and all else that the host must know of it but the key. */
export function SlipText({ slip: { request, singer } }: { slip: Slip }): ReactElement {
  const { title, artist } = request.songSnapshot
  return (
    <Column gap="xs">
      <View>
        <Copy kind="heading">{singer}</Copy>
        <Copy kind="strong" numberOfLines={3}>
          {title}
        </Copy>
        <Copy kind="detail" color="dim" numberOfLines={1}>
          {artist}
        </Copy>
      </View>
      <Tags request={request} />
      {request.note !== '' && <Copy kind="detail">“{request.note}”</Copy>}
    </Column>
  )
}

export function SlipSummary({ slip }: { slip: Slip }): ReactElement {
  return (
    <Row gap="sm" style={useStyles().summary}>
      <Column grow>
        <SlipText slip={slip} />
      </Column>
      <KeyBadge keyChange={slip.request.keyChange} />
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
        <Copy kind="strong" style={styles.code}>
          {code}
        </Copy>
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
