import type { ReactElement } from 'react'
import { isLoopback } from '@domain/links'
import { signInSchema } from '@domain/schemas/account'
import { EmailField, PasswordField } from '@app/account/fields'
import { useAccount } from '@app/api/current-account'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { useNextField } from '@app/ui/kit/next-field'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import type { ScreenProps } from '@app/ui/routes'
import { useSignIn } from './hooks'
import { ProviderButton } from './ProviderButton'

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn()
  const serverUrl = useAccount(account => account.serverUrl)
  const [beforePassword, password] = useNextField()
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: input => signIn.mutate(input),
  })
  return (
    <Screen title="Sign in">
      {serverUrl.startsWith('http:') && !isLoopback(serverUrl) && (
        <Notice
          tone="accent"
          title="Others on this Wi-Fi could read your password"
          message="Hosts need not type it here: on your laptop’s Dashboard, press Use my phone and scan the code. Singers need only the poster."
        />
      )}
      <EmailField {...form.field('email')} {...beforePassword} />
      <PasswordField
        {...form.field('password')}
        {...password}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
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
