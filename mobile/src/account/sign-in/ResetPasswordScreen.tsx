import type { ReactElement } from 'react'
import { passwordResetSchema } from '@domain/schemas/account'
import { EmailField, PasswordField, VERBATIM } from '@app/account/fields'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { useNextField } from '@app/ui/kit/next-field'
import { Screen } from '@app/ui/kit/Screen'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { useResetPassword } from './hooks'

export default function ResetPasswordScreen(): ReactElement {
  const reset = useResetPassword()
  const [beforeCode, code] = useNextField()
  const [beforePassword, password] = useNextField()
  const form = useForm({
    initialValues: { email: '', code: '', password: '' },
    schema: passwordResetSchema,
    onSubmit: input => reset.mutate(input),
  })
  return (
    <Screen title="Reset password">
      <Text color="dim">
        This server sends no mail. Ask whoever runs it for a reset code, then choose a new password
        here. Your other devices will be signed out, and a host’s OpenKJ key is revoked.
      </Text>
      <EmailField {...form.field('email')} {...beforeCode} />
      <Field
        label="Reset code"
        autoComplete="one-time-code"
        {...VERBATIM}
        {...form.field('code')}
        {...code}
        {...beforePassword}
      />
      <PasswordField
        isNew
        label="New password"
        {...form.field('password')}
        {...password}
        onSubmitEditing={form.submit}
      />
      <Submit label="Reset and sign in" write={reset} onPress={form.submit} />
    </Screen>
  )
}
