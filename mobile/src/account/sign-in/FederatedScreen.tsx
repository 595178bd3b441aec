import KeyRound from 'lucide-react-native/icons/key-round'
import { useEffect, type ReactElement } from 'react'
import type { Role } from '@domain/account'
import { displayName, federatedSchema } from '@domain/schemas/account'
import { NameField } from '@app/account/fields'
import { describeProblem, NAME_HINTS } from '@app/account/wording'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, LoadingState } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useFinishFederated } from './hooks'
import { ProviderButton } from './ProviderButton'
import { RoleChoice } from './RoleChoice'

const schema = federatedSchema
  .fork('flowSecret', secret => secret.optional())
  .keys({ displayName: displayName.required() })

/** Where the provider sends the user back to. */
export default function FederatedScreen({
  route,
  navigation,
}: ScreenProps<'Federated'>): ReactElement {
  const { code, problem } = route.params ?? {}
  const { mutate: finish, error } = useFinishFederated()
  useEffect(() => {
    if (code) finish({ code })
  }, [code, finish])

  if (code && error?.code === 'role_needed') return <FirstSignIn code={code} />
  if (code && !error) {
    return (
      <Screen title="Sign in">
        <LoadingState label="Signing you in" />
      </Screen>
    )
  }
  return (
    <Screen
      title="Sign in"
      footer={
        <>
          <ProviderButton />
          <Button
            label="Sign in another way"
            look="quiet"
            onPress={() => navigation.popTo('Welcome')}
          />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        title="You are not signed in"
        message={code && error ? error.message : describeProblem(problem)}
      />
    </Screen>
  )
}

function FirstSignIn({ code }: { code: string }): ReactElement {
  const finish = useFinishFederated()
  const form = useForm({
    initialValues: { role: 'patron' as Role, displayName: '' },
    schema,
    toInput: values => ({ ...values, code }),
    onSubmit: input => finish.mutate(input),
  })
  const { role } = form.values
  return (
    <Screen title="One last step">
      <Text color="dim">This is your first time here. Do you sing, or do you run the night?</Text>
      <RoleChoice value={role} onChange={chosen => form.setFieldValue('role', chosen)} />
      <NameField
        {...form.field('displayName')}
        hint={NAME_HINTS[role]}
        onSubmitEditing={form.submit}
      />
      <Submit label="Create account" write={finish} onPress={form.submit} />
      {finish.error?.code === 'flow_ended' && <ProviderButton />}
    </Screen>
  )
}
