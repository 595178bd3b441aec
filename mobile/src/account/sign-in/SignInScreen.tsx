import type { ReactElement } from 'react'
import { signInSchema } from '@domain/schemas/account'
import { EmailField, PasswordField } from '@app/account/fields'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import type { ScreenProps } from '@app/ui/routes'
import { useSignIn } from './hooks'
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
