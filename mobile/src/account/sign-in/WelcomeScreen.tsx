import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SignInMethod } from '@domain/account'
import { useAccount } from '@app/api/current-account'
import { CAN_CHANGE_SERVER } from '@app/platform/server-address'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { onDemand } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useIsWide } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useSignInOptions } from './hooks'
import { ProviderButton } from './ProviderButton'
import { Spotlight } from './Spotlight'

const ServerSheet = onDemand(() => import('./ServerSheet'))

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const wide = useIsWide()
  const takesHosts = useSignInOptions().data?.newHosts !== 'closed'
  return (
    <Screen title="Karaoke Request" wide={wide}>
      <WhySignedOut />
      <View style={wide ? styles.beside : styles.stacked}>
        <View style={wide ? styles.pictureBeside : styles.picture}>
          <Spotlight />
        </View>
        <Column gap="xl" style={wide && styles.words}>
          <Column>
            <Text kind="hero" role="heading" aria-level={2}>
              Your song.{'\n'}Your key.{'\n'}
              <Text kind="hero" color="accentText">
                Your turn.
              </Text>
            </Text>
            <Text color="dim">
              Find a karaoke night, request from your seat, and know when you are up next. Hosts run
              the whole queue, with no paper slips.
            </Text>
          </Column>
          <Column gap="sm">
            <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
            <Row gap="sm" wrap>
              <Button
                label="Sign in"
                look="secondary"
                onPress={() => navigation.navigate('SignIn')}
                style={styles.half}
              />
              {takesHosts && (
                <Button
                  label="Start hosting"
                  look="secondary"
                  onPress={() => navigation.navigate('SignUp', { asHost: true })}
                  style={styles.half}
                />
              )}
            </Row>
            <ProviderButton />
            {CAN_CHANGE_SERVER ? (
              <ServerChoice />
            ) : (
              <Text kind="detail" color="dim" centered style={styles.footnote}>
                At a venue? Scan its QR code. All you need is a name.
              </Text>
            )}
          </Column>
        </Column>
      </View>
    </Screen>
  )
}

/** The server keeps no record of a token that has ended, so these can only list the causes. */
const WHY_SIGNED_OUT: Record<SignInMethod, string> = {
  password:
    'Your password was changed, the account was deleted, or this device went unused for a long time.',
  federated: 'The account was deleted, or this device went unused for a long time.',
  guest:
    "Your guest account was deleted, or went unused for a long time. Scan the venue's QR code to join again.",
}

function WhySignedOut(): ReactElement | null {
  const method = useAccount(account => account.signedOut)
  return method ? <Notice title="You were signed out" message={WHY_SIGNED_OUT[method]} /> : null
}

function ServerChoice(): ReactElement {
  const serverUrl = useAccount(account => account.serverUrl)
  const [changing, setChanging] = useState(false)
  return (
    <Row>
      <Text kind="detail" color="dim" numberOfLines={1} style={styles.fill}>
        {serverUrl}
      </Text>
      <Button label="Change server" look="quiet" compact onPress={() => setChanging(true)} />
      {changing && <ServerSheet onClose={() => setChanging(false)} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  half: { flexGrow: 1, minWidth: '40%' },
  stacked: { flexGrow: 1, gap: SPACE.sm },
  beside: { flexGrow: 1, flexDirection: 'row-reverse', alignItems: 'center', gap: 2 * SPACE.xl },
  picture: { flexGrow: 1, minHeight: 2 * SIZE.button },
  pictureBeside: { flex: 1, height: '70%' },
  words: { width: SIZE.dialog },
  footnote: { paddingTop: SPACE.sm },
})
