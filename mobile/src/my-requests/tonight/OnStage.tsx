import Coffee from 'lucide-react-native/icons/coffee'
import type { ReactElement } from 'react'
import { describeBreak, describeReturn, isStillAhead } from '@domain/on-stage'
import type { SongRequest } from '@domain/request'
import { whoSings, type StageTurn } from '@domain/stage'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { usesTwelveHours } from '@app/alerts/wait'
import { useNow } from '@app/lib/clock'
import { Notice } from '@app/ui/kit/Notice'
import { Column } from '@app/ui/kit/Stack'
import { DarkText, Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { useVenue } from '@app/venues/hooks'
import { useCurrentTurns } from './hooks'

function useBreak(venueId: string): { title: string; message: string } | null {
  const venue = useVenue(venueId).data
  const now = useNow(5 * SECOND)
  if (!venue?.session?.breakEndsAt) return null
  // Written like the singer's own time, which stands right under it.
  const title = describeBreak({ ...venue, twelveHour: usesTwelveHours() }, now)
  return title ? { title, message: describeReturn(venue.session.breakEndsAt, now) } : null
}

/** Draws nothing unless a break is on. */
export function BreakNotice({ venueId }: { venueId: string }): ReactElement | null {
  const words = useBreak(venueId)
  return words && <Notice tone="accent" icon={Coffee} {...words} />
}

/** The same, for the waiting view. */
export function DarkBreakLine({ venueId }: { venueId: string }): ReactElement | null {
  const words = useBreak(venueId)
  return (
    words && (
      <DarkText role="status" kind="heading" color="accentText" centered>
        {words.title}
      </DarkText>
    )
  )
}

interface Props {
  venueId: string
  /** The request on whose card this stands, which has already said so if it is one of the two. */
  own?: SongRequest
}

/** Who is singing and who is up next. Other people's names show only where the venue shows its queue. */
export function CurrentSingers({ venueId, own }: Props): ReactElement | null {
  const venue = useVenue(venueId).data
  return venue?.showQueue && venue.session?.state === 'open' ? (
    <Turns session={venue.session} own={own} />
  ) : null
}

function Turns({ session, own }: { session: Session; own?: SongRequest }): ReactElement | null {
  const styles = useStyles()
  const turns = useCurrentTurns(session).data
  const now = useNow(15 * SECOND)
  const singing = !own?.onStage && isStillAhead(turns?.singingUntil, now) && turns.singing
  const up = own?.status !== 'upnext' && turns?.up
  if (!singing && !up) return null
  return (
    <Column gap="sm" style={styles.turns}>
      {singing && <Turn label="Singing now" color="success" turn={singing} />}
      {up && <Turn label="Up next" color="accentText" turn={up} />}
    </Column>
  )
}

interface TurnProps {
  label: string
  color: 'success' | 'accentText'
  turn: StageTurn
}

function Turn({ label, color, turn }: TurnProps): ReactElement {
  return (
    <Column gap="hair" role="group" aria-label={label}>
      <Text kind="section" color={color}>
        {label}
      </Text>
      <Text kind="detail" color="dim" numberOfLines={2}>
        <Text kind="strong">{whoSings(turn)}</Text> · {turn.title}
      </Text>
    </Column>
  )
}

const useStyles = themed(colors => ({
  turns: {
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}))
