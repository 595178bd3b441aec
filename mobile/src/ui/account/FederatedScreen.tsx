import KeyRound from 'lucide-react-native/icons/key-round'
import { useEffect, type ReactElement } from 'react'
import type { Role } from '@domain/account'
import { displayName, federatedSchema } from '@domain/schemas/account'
import { useFinishFederated } from '../../api/hooks/sign-in'
import { Button } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { useForm } from '../kit/forms'
import { Screen } from '../kit/Screen'
import { EmptyState, LoadingState } from '../kit/States'
import { Submit } from '../kit/Submit'
import type { ScreenProps } from '../shell/routes'
import { NameField } from './fields'
import { ProviderButton } from './ProviderButton'
import { RoleChoice } from './RoleChoice'
import { describeProblem, NAME_HINTS } from './wording'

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
      <Copy color="dim">This is your first time here. Do you sing, or do you run the night?</Copy>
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
