import EyeOff from 'lucide-react-native/icons/eye-off'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import Moon from 'lucide-react-native/icons/moon'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import type { ShownTurn } from '@domain/rotation'
import { whoSings } from '@domain/stage'
import { SECOND } from '@domain/time'
import type { Session, Venue } from '@domain/venue'
import { counted } from '@domain/wording'
import { describeMyWait, describeSongTime } from '@app/alerts/wait'
import { useNow } from '@app/lib/clock'
import { useMyRequests } from '@app/requests/hooks'
import { Button } from '@app/ui/kit/Button'
import { Section } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { useVenue } from '@app/venues/hooks'
import { useShownQueue } from './hooks'
import { BreakNotice, CurrentSingers } from './OnStage'

export default function ShownQueueScreen({
  route,
  navigation,
}: ScreenProps<'ShownQueue'>): ReactElement {
  const { venueId } = route.params
  const query = useVenue(venueId)
  return (
    <Screen
      title="Tonight’s queue"
      subtitle={query.data?.name}
      footer={
        query.data && (
          <Button
            label="Choose a song"
            icon={Plus}
            onPress={() => navigation.popTo('SongbookBrowser', { venueId })}
          />
        )
      }
    >
      <Loaded query={query}>{venue => <QueueAt venue={venue} />}</Loaded>
    </Screen>
  )
}

function QueueAt({ venue }: { venue: Venue }): ReactElement {
  if (!venue.showQueue) {
    return (
      <EmptyState
        icon={EyeOff}
        title="The queue is not shown here"
        message="Your own place is under My Requests."
      />
    )
  }
  if (venue.session?.state !== 'open') {
    return (
      <EmptyState
        icon={Moon}
        title="No night is on"
        message="The queue shows here once requests are open."
      />
    )
  }
  return (
    <>
      <BreakNotice venueId={venue.id} />
      <CurrentSingers venueId={venue.id} />
      <Turns session={venue.session} takesTurns={venue.rotation} />
    </>
  )
}

function Turns({ session, takesTurns }: { session: Session; takesTurns: boolean }): ReactElement {
  const query = useShownQueue(session)
  const mine = useMyRequests().data?.filter(({ sessionId }) => sessionId === session.id) ?? []
  const now = useNow(15 * SECOND)
  // The two lists are read apart, so a position alone could mark a neighbour for a moment.
  const ownAt = ({ position, title }: ShownTurn): SongRequest | undefined =>
    mine.find(request => request.position === position && request.songSnapshot.title === title)

  return (
    <Loaded query={query} loadingLabel="Loading the queue">
      {turns =>
        turns.length === 0 ? (
          <EmptyState
            icon={ListOrdered}
            title="Nobody is waiting"
            message="Choose a song, and you could be next."
          />
        ) : (
          <>
            {takesTurns && (
              <Notice message="Singers take turns here, so a newcomer goes ahead of anyone’s second song." />
            )}
            <Section title={`${counted(turns.length, 'song')} waiting`}>
              <Column gap="hair" role="list">
                {turns.map(turn => (
                  <TurnRow key={turn.position} turn={turn} own={ownAt(turn)} now={now} />
                ))}
              </Column>
            </Section>
          </>
        )
      }
    </Loaded>
  )
}

interface RowProps {
  turn: ShownTurn
  own: SongRequest | undefined
  now: number
}

function TurnRow({ turn, own, now }: RowProps): ReactElement {
  const styles = useStyles()
  return (
    <Row role="listitem" style={[styles.row, own && styles.own]}>
      <Text kind="heading" color={own ? 'accentText' : 'dim'} centered style={styles.position}>
        {turn.position}
      </Text>
      <Column gap="hair" grow>
        <Text kind="heading" numberOfLines={2}>
          {whoSings(turn)}
        </Text>
        <Text kind="detail" color="dim" numberOfLines={2}>
          {`${turn.title} · ${turn.artist}`}
        </Text>
        {own && (
          <Text kind="strong" color="accentText">
            {describeSongTime(own, now) ?? describeMyWait(own, now)}
          </Text>
        )}
      </Column>
      {turn.away && <Pill label="Away" />}
      {own && <Pill label="You" tone="accent" />}
    </Row>
  )
}

const useStyles = themed(colors => ({
  row: {
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  own: { backgroundColor: colors.panel, borderColor: colors.accent },
  position: { minWidth: SPACE.xl, fontVariant: ['tabular-nums'] },
}))
