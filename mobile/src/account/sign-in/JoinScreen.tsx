import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { NameField } from '@app/account/fields'
import { HouseRules, noteRulesRead } from '@app/account/house-rules'
import { NAME_HINTS } from '@app/account/wording'
import { Button } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SIZE } from '@app/ui/tokens'
import { useInvitation, useInvitedVenueId, useJoinAsGuest } from './hooks'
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
      <GuestForm houseRules={invitation?.houseRules} />
      <Button
        label="I have an account"
        look="quiet"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  )
}

// One field does not earn the form libraries a place in a patron's first download.
function GuestForm({ houseRules }: { houseRules?: string }): ReactElement {
  const join = useJoinAsGuest()
  const [name, setName] = useState('')
  const [tried, setTried] = useState(false)
  const isBlank = name.trim() === ''

  function submit(): void {
    setTried(true)
    if (isBlank || join.isPending) return
    if (houseRules) noteRulesRead(houseRules)
    join.mutate(name)
  }

  return (
    <>
      <HouseRules rules={houseRules} />
      <NameField
        value={name}
        onChangeText={setName}
        hint={NAME_HINTS.patron}
        error={tried && isBlank && 'Type a name, so that the host can call you.'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Submit label="Open the songbook" write={join} onPress={submit} />
    </>
  )
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, minHeight: 2 * SIZE.button } })
