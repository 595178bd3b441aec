import { useIsFocused } from '@react-navigation/native'
import LocateOff from 'lucide-react-native/icons/locate-off'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native'
import type { NearbyVenue } from '@domain/map/nearby'
import { MINUTE } from '@domain/time'
import { useNow } from '@app/lib/clock'
import { usePosition } from '@app/map/position'
import { TownSearch } from '@app/map/TownSearch'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded, LoadingState } from '@app/ui/kit/States'
import { usePreferences } from '@app/ui/preferences'
import { useIsWide } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useNearbyVenues, type Origin } from './hooks'
import { PinCard, VenueRow } from './VenueCards'
import { VenueMap } from './VenueMap'
import { describeDistance, describeSearch, LOCATION_BANNERS } from './wording'

const NO_VENUES: NearbyVenue[] = []
/** The map's share of a phone's height leaves the first venues in sight below it. */
const MAP_SHARE = 0.42
const LEAST_MAP_HEIGHT = 200

/** The Map screen: the venues in range, as pins and as a list. */
export default function VenueFinder(): ReactElement {
  const isWide = useIsWide()
  const isVisible = useIsFocused()
  const window = useWindowDimensions()
  const now = useNow(MINUTE)
  const unit = usePreferences(preferences => preferences.distanceUnit)
  const [fix, refreshPosition] = usePosition(isVisible)
  const [text, setText] = useState('')
  const [town, setTown] = useState<Origin>()
  const [chosenIds, setChosenIds] = useState<string[]>([])

  const position = fix && 'position' in fix ? fix.position : undefined
  const nearby = useNearbyVenues(town ?? position, isVisible)
  const { origin, data: venues = NO_VENUES } = nearby
  const chosen = venues.filter(venue => chosenIds.includes(venue.id))
  const clearChoice = (): void => setChosenIds([])
  const distanceTo = (venue: NearbyVenue): string =>
    describeDistance(venue.distanceKm, origin?.name, position !== undefined, unit)
  const pinCard = chosen.length === 1 && (
    <PinCard venue={chosen[0]} distance={distanceTo(chosen[0])} now={now} onClose={clearChoice} />
  )

  const map = (
    <VenueMap
      origin={origin}
      venues={venues}
      chosenIds={chosenIds}
      height={isWide ? undefined : Math.max(LEAST_MAP_HEIGHT, window.height * MAP_SHARE)}
      onChoose={setChosenIds}
      onLocate={() => {
        setTown(undefined)
        refreshPosition()
      }}
    />
  )

  const header = (
    <Column>
      {fix && 'failure' in fix && (
        <Notice tone="accent" icon={LocateOff} {...LOCATION_BANNERS[fix.failure]} />
      )}
      <TownSearch label="Search for a town" text={text} onChangeText={setText} onPick={setTown} />
      {!isWide && map}
      {chosen.length > 1 && (
        <Notice message={`Showing the ${chosen.length} venues at this address.`}>
          <Button label="Show all venues" look="quiet" compact onPress={clearChoice} />
        </Notice>
      )}
    </Column>
  )

  function whyEmpty(): ReactNode {
    if (!origin) return fix ? null : <LoadingState label="Finding where you are" />
    return (
      <Loaded query={nearby} loadingLabel="Looking for karaoke">
        {() => (
          <EmptyState
            icon={MapPinOff}
            title="No karaoke venues nearby"
            message="Search for another town, or scan the QR code at a venue."
          />
        )}
      </Loaded>
    )
  }

  const list = (
    <FlatList
      data={chosen.length > 1 ? chosen : venues}
      renderItem={({ item }) => <VenueRow venue={item} distance={distanceTo(item)} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<>{whyEmpty()}</>}
      // Under the map only a few rows show, and a town may have hundreds.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // Android would detach the map when it scrolls out of sight, and draw it afresh.
      removeClippedSubviews={false}
      contentContainerStyle={styles.list}
    />
  )

  return (
    <Screen
      title="Map"
      subtitle={
        nearby.data && describeSearch(venues.length, origin?.name, position !== undefined, unit)
      }
      scrolls={false}
      wide={isWide}
      footer={!isWide && pinCard}
    >
      {isWide ? (
        <Row style={styles.columns}>
          <Column style={styles.side}>{list}</Column>
          <Column grow style={styles.main}>
            {map}
            {pinCard && <Card style={styles.floating}>{pinCard}</Card>}
          </Column>
        </Row>
      ) : (
        list
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.xs },
  columns: { flex: 1, gap: 0, alignItems: 'stretch' },
  side: { width: SIZE.dialog },
  main: { paddingTop: SPACE.xs, paddingRight: SPACE.gutter, paddingBottom: SPACE.md },
  floating: { position: 'absolute', left: SPACE.lg, bottom: SIZE.button, width: SIZE.dialog },
})
