import Moon from 'lucide-react-native/icons/moon'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { finishedRequests, soonestFirst } from '@domain/queue'
import { isWaiting, type SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { AlertBanner } from '@app/alerts/AlertBanner'
import { useRequestPollInterval } from '@app/alerts/hooks'
import { useNow } from '@app/lib/clock'
import { PullToRefresh } from '@app/platform/PullToRefresh'
import { useMyRequests } from '@app/requests/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { SectionLabel } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { useNoteVenue } from '@app/venues/last-venue'
import { ChangeRequestSheet } from './ChangeRequestSheet'
import { MyRequestCard } from './MyRequestCard'
import { NoRequests } from './NoRequests'

export default function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactElement {
  const colors = useColors()
  const query = useMyRequests(useRequestPollInterval())
  const now = useNow(15 * SECOND)
  const [changingId, setChangingId] = useState<string | null>(null)
  const [refreshing, setRefreshing] = useState(false)

  const requests = query.data ?? []
  const live = soonestFirst(requests)
  const over = finishedRequests(requests)
  const latest = requests.at(-1)
  const atOneVenue = requests.every(request => request.venueId === latest?.venueId)
  const changing = requests.find(({ id }) => id === changingId)
  useNoteVenue(latest?.venueId, latest?.venueName)

  function refresh(): void {
    setRefreshing(true)
    void query.refetch().finally(() => setRefreshing(false))
  }

  const cards = (some: SongRequest[]): ReactElement[] =>
    some.map(request => (
      <MyRequestCard
        key={request.id}
        request={request}
        now={now}
        namesVenue={!atOneVenue}
        onChange={() => setChangingId(request.id)}
      />
    ))

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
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
              <AlertBanner />
              {live.length > 0 && <Column>{cards(live)}</Column>}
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
            </>
          )}
        </Loaded>
      </Screen>
      {changing && <ChangeRequestSheet request={changing} onClose={() => setChangingId(null)} />}
    </GestureHandlerRootView>
  )
}
