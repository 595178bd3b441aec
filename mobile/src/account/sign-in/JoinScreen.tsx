import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { HouseRules, noteRulesRead } from '@app/account/house-rules'
import { NAME_HINTS } from '@app/account/wording'
import { Button } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SIZE } from '@app/ui/tokens'
import { GuestForm } from './GuestForm'
import { useInvitation, useInvitedVenueId } from './hooks'
import { Spotlight } from './Spotlight'

/** Past this many characters, large type would push the form off a small screen. */
const LONG_NAME = 28

/** A venue's link, for someone who is signed out. The form never waits for the venue's name. */
export default function JoinScreen({
  route,
  navigation,
}: ScreenProps<'SongbookBrowser'>): ReactElement {
  const { venueId } = route.params
  const { data: invitation, error } = useInvitation(venueId)
  const venueName = invitation?.venueName ?? 'Karaoke night'
  const houseRules = invitation?.houseRules
  const isGone = error?.status === 404
  useEffect(() => useInvitedVenueId.setState(isGone ? null : venueId), [venueId, isGone])

  if (isGone) {
    return (
      <Screen title="Karaoke Request">
        <EmptyState
          icon={MapPinOff}
          title="This venue is not taking requests"
          message="The code may be from an old poster. Ask the host for tonight's, or sign in to look at the map."
        >
          <Button label="Go to the start" onPress={() => navigation.popTo('Welcome')} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen title="Karaoke Request">
      <View style={styles.picture}>
        <Spotlight />
      </View>
      <Column gap="xs">
        <Text kind="section" color="accentText">
          You are singing at
        </Text>
        <Text
          kind={venueName.length > LONG_NAME ? 'title' : 'display'}
          role="heading"
          aria-level={2}
        >
          {venueName}
        </Text>
        <Text color="dim">{invitation ? `Hosted by ${invitation.hostName}` : ' '}</Text>
      </Column>
      <HouseRules rules={houseRules} />
      <GuestForm
        hint={NAME_HINTS.patron}
        blankError="Type a name, so that the host can call you."
        label="Open the songbook"
        onJoin={() => houseRules && noteRulesRead(houseRules)}
      />
      <Button
        label="I have an account"
        look="quiet"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, minHeight: 2 * SIZE.button } })
