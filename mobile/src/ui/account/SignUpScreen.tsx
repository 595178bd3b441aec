import type { ReactElement } from 'react'
import type { Role } from '@domain/account'
import { displayName, signUpSchema } from '@domain/schemas/account'
import { useSignUp } from '../../api/hooks/sign-in'
import { Button } from '../kit/Button'
import { useForm } from '../kit/forms'
import { Screen } from '../kit/Screen'
import { Submit } from '../kit/Submit'
import type { ScreenProps } from '../shell/routes'
import { EmailField, NameField, PasswordField } from './fields'
import { RoleChoice } from './RoleChoice'
import { NAME_HINTS } from './wording'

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
