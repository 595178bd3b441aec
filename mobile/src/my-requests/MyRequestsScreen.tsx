import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import ListMusic from 'lucide-react-native/icons/list-music'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Moon from 'lucide-react-native/icons/moon'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { isOnStage } from '@domain/on-stage'
import { finishedRequests, queueOf, soonestFirst } from '@domain/queue'
import { isLive, isWaiting, type SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { AlertBanner } from '@app/alerts/AlertBanner'
import { HeadsUpButton } from '@app/alerts/HeadsUpChoice'
import { useRequestPollInterval } from '@app/alerts/hooks'
import { useAccount } from '@app/api/current-account'
import { isGone } from '@app/api/declare-query'
import { useNow } from '@app/lib/clock'
import { PullToRefresh } from '@app/platform/PullToRefresh'
import { SwipeArea } from '@app/platform/SwipeRow'
import { namesOnPhone } from '@app/requests/draft'
import { useMyRequests } from '@app/requests/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { onDemand } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { SectionLabel } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { useVenue } from '@app/venues/hooks'
import { useLastVenue, useNoteVenue } from '@app/venues/last-venue'
import { ChangeRequestSheet } from './ChangeRequestSheet'
import { MyRequestCard } from './MyRequestCard'
import { BreakNotice } from './tonight/OnStage'
import { HostCodeButton, SeeQueueButton } from './tonight/TonightLinks'

const PartnerLinkSheet = onDemand(() => import('./partner/PartnerLinkSheet'))

/** Under the first request, since a singer's place matters more. */
const BANNER = <AlertBanner key="banner" />

export default function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactElement {
  const colors = useColors()
  const query = useMyRequests(useRequestPollInterval())
  const now = useNow(15 * SECOND)
  const [changingId, setChangingId] = useState<string | null>(null)
  const [invitingId, setInvitingId] = useState<string | null>(null)
  const [refreshing, setRefreshing] = useState(false)

  const requests = query.data ?? []
  const singing = requests.filter(request => isOnStage(request, now))
  const live = [...singing, ...soonestFirst(requests)]
  const over = finishedRequests(requests).filter(request => !singing.includes(request))
  const latest = requests.at(-1)
  const atOneVenue = requests.every(request => request.venueId === latest?.venueId)
  const changing = requests.find(({ id }) => id === changingId)
  const inviting = requests.find(({ id, status }) => id === invitingId && isLive(status))
  const names = namesOnPhone(
    useAccount(account => account.user?.displayName ?? ''),
    requests,
  )
  const ownQueue = queueOf(requests).filter(request => !request.asPartner)
  const aheadOf = ({ sessionId, position }: SongRequest): SongRequest | undefined =>
    ownQueue.filter(own => own.sessionId === sessionId && own.position! < (position ?? 0)).at(-1)
  useNoteVenue(latest?.venueId, latest?.venueName)
  // What is under a lone request waits a frame, so that the one just sent shows sooner.
  const showsRest = useDeferredValue(true, live.length !== 1)

  function refresh(): void {
    setRefreshing(true)
    void query.refetch().finally(() => setRefreshing(false))
  }

  const cards = (some: SongRequest[]): ReactElement[] =>
    some.map(request => (
      <MyRequestCard
        key={request.id}
        request={request}
        mine={requests}
        now={now}
        namesVenue={!atOneVenue}
        namesSinger={names.length > 1}
        namesOthers={request === live[0]}
        earlier={aheadOf(request)}
        onChange={() => setChangingId(request.id)}
        onInvite={() => setInvitingId(request.id)}
      />
    ))

  return (
    <SwipeArea>
      <Screen
        title="My Requests"
        subtitle={atOneVenue ? latest?.venueName : undefined}
        actions={
          <IconButton
            label="Refresh"
            icon={RefreshCw}
            look="bare"
            disabled={refreshing}
            onPress={refresh}
          />
        }
        refreshControl={
          <PullToRefresh
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accentText}
          />
        }
        footer={
          latest && (
            <Button
              label="Request another song"
              icon={Plus}
              onPress={() => navigation.popTo('SongbookBrowser', { venueId: latest.venueId })}
            />
          )
        }
      >
        <Loaded query={query} loadingLabel="Loading your requests">
          {() => (
            <>
              {query.error?.status !== null && <ErrorNotice error={query.error} />}
              {latest && <BreakNotice venueId={latest.venueId} />}
              <Column>
                {cards(live).flatMap((card, index) =>
                  index === 0 && showsRest ? [card, BANNER] : card,
                )}
                {live.length === 0 && BANNER}
              </Column>
              {showsRest && (
                <>
                  {live.some(request => isWaiting(request.status)) && <HeadsUpButton />}
                  {latest && <SeeQueueButton venueId={latest.venueId} />}
                  {live.some(request => isWaiting(request.status)) && (
                    <Button
                      label="Keep the screen on while I wait"
                      icon={Moon}
                      look="quiet"
                      compact
                      onPress={() => navigation.navigate('Waiting')}
                    />
                  )}
                  {over.length > 0 && (
                    <Column>
                      <SectionLabel>Earlier tonight</SectionLabel>
                      {cards(over)}
                    </Column>
                  )}
                  {!latest && <NoRequests />}
                  <HostCodeButton requests={requests} />
                </>
              )}
            </>
          )}
        </Loaded>
      </Screen>
      {changing && (
        <ChangeRequestSheet request={changing} names={names} onClose={() => setChangingId(null)} />
      )}
      {inviting?.partner && (
        <PartnerLinkSheet
          request={inviting}
          partner={inviting.partner}
          onClose={() => setInvitingId(null)}
        />
      )}
    </SwipeArea>
  )
}

type Navigation = ScreenProps<'MyRequests'>['navigation']

/** An empty My Requests: with the way back to tonight's book, or why the night is gone. */
export function NoRequests(): ReactElement {
  const venue = useLastVenue()
  if (venue) return <NoRequestsAt venueId={venue.id} name={venue.name} />
  return (
    <EmptyState
      icon={ListMusic}
      title="No requests tonight"
      message="Pick a venue, or scan its QR code, and choose a song. It will show up here."
    >
      <FindVenue look="primary" />
    </EmptyState>
  )
}

function NoRequestsAt({ venueId, name }: { venueId: string; name: string }): ReactElement {
  const navigation = useNavigation<Navigation>()
  if (isGone(useVenue(venueId).error)) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={`The night at ${name} is off`}
        message="The host has taken this venue down. Any requests that you had there have gone with it."
      >
        <FindVenue look="primary" />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={ListMusic}
      title="No requests tonight"
      message={`Choose a song at ${name}, and it will show up here.`}
    >
      <Button
        label="Choose a song"
        icon={BookOpen}
        onPress={() => navigation.popTo('SongbookBrowser', { venueId })}
      />
      <SeeQueueButton venueId={venueId} />
      <FindVenue look="quiet" />
    </EmptyState>
  )
}

function FindVenue({ look }: { look: 'primary' | 'quiet' }): ReactElement {
  const navigation = useNavigation<Navigation>()
  return <Button label="Find a venue" look={look} onPress={() => navigation.popTo('Map')} />
}
