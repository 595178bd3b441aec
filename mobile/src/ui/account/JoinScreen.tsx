import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInvitation, useJoinAsGuest } from '../../api/hooks/sign-in'
import { useInvitedVenueId } from '../../state/invitation'
import { Button } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { Screen } from '../kit/Screen'
import { Column } from '../kit/Stack'
import { EmptyState } from '../kit/States'
import { Submit } from '../kit/Submit'
import type { ScreenProps } from '../shell/routes'
import { SIZE } from '../tokens'
import { NameField } from './fields'
import { Spotlight } from './Spotlight'
import { NAME_HINTS } from './wording'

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
        <Copy kind="section" color="accentText">
          You are singing at
        </Copy>
        <Copy
          kind={venueName.length > LONG_NAME ? 'title' : 'display'}
          role="heading"
          aria-level={2}
        >
          {venueName}
        </Copy>
        <Copy color="dim">{invitation ? `Hosted by ${invitation.hostName}` : ' '}</Copy>
      </Column>
      <GuestForm />
      <Button
        label="I have an account"
        look="quiet"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  )
}

// One field does not earn the form libraries a place in a patron's first download.
function GuestForm(): ReactElement {
  const join = useJoinAsGuest()
  const [name, setName] = useState('')
  const [tried, setTried] = useState(false)
  const isBlank = name.trim() === ''

  function submit(): void {
    setTried(true)
    if (!isBlank && !join.isPending) join.mutate(name)
  }

  return (
    <>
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
