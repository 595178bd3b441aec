import { useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { GuestForm } from '@app/account/sign-in/GuestForm'
import { useAccount } from '@app/api/current-account'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { homeOf, type ScreenProps } from '@app/ui/routes'
import { useAcceptInvitation } from './hooks'

/** Opening the link spends nothing, so that a chat app's preview or a wrong phone cannot use it up. */
export default function AcceptScreen({ route }: ScreenProps<'HelperInvitation'>): ReactElement {
  const user = useAccount(account => account.user)
  const code = route.params?.code ?? ''
  return (
    <Screen title="Help a host">
      <Column gap="xs">
        <Text kind="display">Run the night</Text>
        <Text color="dim">
          With a host's invitation you can open requests, run the queue, and call and message
          singers at their venue.
        </Text>
      </Column>
      {user?.helpsAt && <AlreadyHelping />}
      {user ? <CodeForm key={code} linked={code} name={user.displayName} /> : <NameForm />}
    </Screen>
  )
}

/** The link in their chat is how a helper tries to come back, and its code is spent by then. */
function AlreadyHelping(): ReactElement {
  const navigation = useNavigation()
  return (
    <Notice
      tone="accent"
      title="You are already a helper"
      message="You need a new code only for another venue."
    >
      <Button
        label="Go to your nights"
        look="secondary"
        compact
        onPress={() => navigation.navigate('Helping', undefined, { pop: true })}
      />
    </Notice>
  )
}

function CodeForm({ linked, name }: { linked: string; name: string }): ReactElement {
  const navigation = useNavigation()
  const accept = useAcceptInvitation()
  const [code, setCode] = useState(linked)
  const [tried, setTried] = useState(false)
  const isBlank = code.trim() === ''
  const venue = accept.data
  useEffect(() => {
    if (!venue) return
    toast(`You can run nights at ${venue.name}`)
    navigation.reset({
      routes: [{ name: homeOf(useAccount.getState().user) }, { name: 'Helping' }],
    })
  }, [venue, navigation])

  function submit(): void {
    setTried(true)
    if (!isBlank) accept.mutate(code)
  }

  return (
    <>
      <Field
        label="Invitation code"
        hint={`The host will see you as ${name}.`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={code}
        error={tried && isBlank && 'Type the code that the host gave you.'}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      <Submit label="Accept invitation" write={accept} onPress={submit} />
    </>
  )
}

function NameForm(): ReactElement {
  const navigation = useNavigation()
  return (
    <>
      <GuestForm
        hint="Without an account, you can help only from this device."
        blankError="Type a name, so that the host knows who you are."
        label="Continue"
      />
      <Button
        label="I have an account"
        look="quiet"
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  )
}
