import type { ReactElement } from 'react'
import { passwordResetSchema } from '@domain/schemas/account'
import { useResetPassword } from '../../api/hooks/sign-in'
import { Copy } from '../kit/Copy'
import { Field } from '../kit/Field'
import { useForm } from '../kit/forms'
import { Screen } from '../kit/Screen'
import { Submit } from '../kit/Submit'
import { EmailField, PasswordField, VERBATIM } from './fields'

export default function ResetPasswordScreen(): ReactElement {
  const reset = useResetPassword()
  const form = useForm({
    initialValues: { email: '', code: '', password: '' },
    schema: passwordResetSchema,
    onSubmit: input => reset.mutate(input),
  })
  return (
    <Screen title="Reset password">
      <Copy color="dim">
        This server sends no mail. Ask whoever runs it for a reset code, then choose a new password
        here. Your other devices will be signed out.
      </Copy>
      <EmailField {...form.field('email')} />
      <Field
        label="Reset code"
        autoComplete="one-time-code"
        {...VERBATIM}
        {...form.field('code')}
      />
      <PasswordField
        isNew
        label="New password"
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <Submit label="Reset and sign in" write={reset} onPress={form.submit} />
    </Screen>
  )
}
