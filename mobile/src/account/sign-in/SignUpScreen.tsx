import type { ReactElement } from 'react'
import type { Role } from '@domain/account'
import { displayName, signUpSchema } from '@domain/schemas/account'
import { EmailField, NameField, PasswordField } from '@app/account/fields'
import { NAME_HINTS } from '@app/account/wording'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { useNextField } from '@app/ui/kit/next-field'
import { Screen } from '@app/ui/kit/Screen'
import { Submit } from '@app/ui/kit/Submit'
import type { ScreenProps } from '@app/ui/routes'
import { useSignUp } from './hooks'
import { RoleChoice } from './RoleChoice'

const schema = signUpSchema.keys({ displayName: displayName.required() })

export default function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp()
  const asHost = Boolean(route.params?.asHost)
  const [beforeEmail, email] = useNextField()
  const [beforePassword, password] = useNextField()
  const form = useForm({
    initialValues: {
      role: (asHost ? 'host' : 'patron') as Role,
      displayName: '',
      email: '',
      password: '',
    },
    schema,
    onSubmit: input => signUp.mutate(input),
  })
  const { role } = form.values
  return (
    <Screen title="Create account">
      <RoleChoice value={role} onChange={chosen => form.setFieldValue('role', chosen)} />
      <NameField
        {...form.field('displayName')}
        {...beforeEmail}
        autoFocus={asHost}
        hint={NAME_HINTS[role]}
      />
      <EmailField {...form.field('email')} {...email} {...beforePassword} />
      <PasswordField
        isNew
        {...form.field('password')}
        {...password}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Submit label="Create account" write={signUp} onPress={form.submit} />
      <Button
        label="I already have an account"
        look="quiet"
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  )
}
