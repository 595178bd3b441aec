import BookOpen from 'lucide-react-native/icons/book-open'
import ListMusic from 'lucide-react-native/icons/list-music'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import type { BookSong } from '@domain/search/songbook'
import { SECOND } from '@domain/time'
import { venueStatus } from '@domain/venue-status'
import { isGone } from '@app/api/declare-query'
import { useNow } from '@app/lib/clock'
import { useSongbook } from '@app/songbook/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { onDemand, usePreload } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Sheet } from '@app/ui/kit/Sheet'
import { EmptyState } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { SPACE } from '@app/ui/tokens'
import { useVenue } from '@app/venues/hooks'
import { useNoteVenue } from '@app/venues/last-venue'
import { VenueGone } from '@app/venues/VenueStatus'
import { browserStatus } from './browser-status'
import { PatronSongList } from './PatronSongList'
import { UnreadRules } from './UnreadRules'

const RequestSheet = onDemand(() => import('@app/requests/RequestSheet'))
const NEEDED_NEXT = [RequestSheet, Sheet, 'MyRequests'] as const

export default function SongbookBrowserScreen({
  route,
  navigation,
}: ScreenProps<'SongbookBrowser'>): ReactElement {
  const { venueId } = route.params
  const { data: venue, error: venueError, refetch: refetchVenue } = useVenue(venueId)
  const songbook = useSongbook(venueId)
  useNoteVenue(venue?.id, venue?.name)
  usePreload(NEEDED_NEXT, songbook.data?.canSearch ?? false)

  const now = useNow(SECOND)
  const { open, buttonLabel, subtitle } = browserStatus(venue && venueStatus(venue, now))
  const requests = useMemo(() => ({ open, label: buttonLabel }), [open, buttonLabel])

  const [chosen, setChosen] = useState<BookSong | null>(null)
  const choose = useCallback((song: BookSong) => {
    Keyboard.dismiss()
    setChosen(song)
  }, [])

  if (isGone(venueError) || isGone(songbook.error)) {
    return (
      <Screen title="Songbook">
        <VenueGone />
      </Screen>
    )
  }
  return (
    <Screen
      title={venue?.name ?? 'Songbook'}
      subtitle={subtitle}
      scrolls={false}
      actions={
        <IconButton
          label="My Requests"
          icon={ListMusic}
          look="bare"
          onPress={() => navigation.navigate('MyRequests')}
        />
      }
    >
      {venue && <UnreadRules rules={venue.houseRules} />}
      {songbook.data && !venue && venueError?.status && (
        <View style={styles.notice}>
          <Notice tone="danger" message={venueError.message}>
            <Button label="Try again" look="secondary" compact onPress={() => refetchVenue()} />
          </Notice>
        </View>
      )}
      {songbook.data?.size === 0 ? (
        <EmptyState
          icon={BookOpen}
          title="No songs yet"
          message="The host has not filled this songbook. Ask them what they have tonight."
        />
      ) : (
        <PatronSongList
          songbook={songbook}
          venueId={venueId}
          requests={requests}
          onRequest={choose}
        />
      )}
      {venue && chosen && (
        <RequestSheet
          venue={venue}
          book={songbook.data}
          tapped={chosen}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
})
