import type { ReactElement } from 'react'
import type { Role } from '@domain/account'
import { displayName, signUpSchema } from '@domain/schemas/account'
import { EmailField, NameField, PasswordField } from '@app/account/fields'
import { NAME_HINTS } from '@app/account/wording'
import { Button } from '@app/ui/kit/Button'
import { useForm } from '@app/ui/kit/forms'
import { Screen } from '@app/ui/kit/Screen'
import { Submit } from '@app/ui/kit/Submit'
import type { ScreenProps } from '@app/ui/routes'
import { useSignUp } from './hooks'
import { RoleChoice } from './RoleChoice'

const schema = signUpSchema.keys({ displayName: displayName.required() })

export default function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp()
  const form = useForm({
    initialValues: { role: 'patron' as Role, displayName: '', email: '', password: '' },
    schema,
    onSubmit: input => signUp.mutate(input),
  })
  const { role } = form.values
  return (
    <Screen title="Create account">
      <RoleChoice value={role} onChange={chosen => form.setFieldValue('role', chosen)} />
      <NameField {...form.field('displayName')} hint={NAME_HINTS[role]} />
      <EmailField {...form.field('email')} />
      <PasswordField isNew {...form.field('password')} onSubmitEditing={form.submit} />
      <Submit label="Create account" write={signUp} onPress={form.submit} />
      <Button
        label="I already have an account"
        look="quiet"
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  )
}
