import type { ReactElement } from 'react'
import { signInSchema } from '@domain/schemas/account'
import { useSignIn } from '../../api/hooks/sign-in'
import { Button } from '../kit/Button'
import { useForm } from '../kit/forms'
import { Screen } from '../kit/Screen'
import { Column } from '../kit/Stack'
import { Submit } from '../kit/Submit'
import type { ScreenProps } from '../shell/routes'
import { EmailField, PasswordField } from './fields'
import { ProviderButton } from './ProviderButton'

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn()
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: input => signIn.mutate(input),
  })
  return (
    <Screen title="Sign in">
      <EmailField {...form.field('email')} onSubmitEditing={form.submit} />
      <PasswordField {...form.field('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Column gap="sm">
        <Submit label="Sign in" write={signIn} onPress={form.submit} />
        <ProviderButton />
        <Button
          label="I forgot my password"
          look="quiet"
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </Column>
    </Screen>
  )
}
