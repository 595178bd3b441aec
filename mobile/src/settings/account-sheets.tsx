import type { ReactElement } from 'react'
import type { User } from '@domain/account'
import { credentialsSchema, passwordChangeSchema, profileSchema } from '@domain/schemas/account'
import { EmailField, NameField, PasswordField } from '@app/account/fields'
import { useAddCredentials, useChangePassword, useUpdateProfile } from '@app/account/hooks'
import { NAME_HINTS } from '@app/account/wording'
import { KeyEndsNotice } from '@app/openkj/KeyEndsNotice'
import { useForm } from '@app/ui/kit/forms'
import { useNextField } from '@app/ui/kit/next-field'
import { Sheet } from '@app/ui/kit/Sheet'
import { Submit } from '@app/ui/kit/Submit'
import { toast } from '@app/ui/kit/Toast'

export interface AccountSheetProps {
  user: User
  onClose(): void
}

const toastAndClose = (message: string, onClose: () => void): { onSuccess(): void } => ({
  onSuccess() {
    toast(message)
    onClose()
  },
})

export function NameSheet({ user, onClose }: AccountSheetProps): ReactElement {
  const update = useUpdateProfile()
  const form = useForm({
    initialValues: { displayName: user.displayName },
    schema: profileSchema,
    onSubmit: change => update.mutate(change, toastAndClose('Name saved', onClose)),
  })
  return (
    <Sheet
      title="Display name"
      subtitle="Songs that you have already requested keep the old name."
      unsaved={form.dirty}
      onClose={onClose}
    >
      <NameField
        {...form.field('displayName')}
        hint={NAME_HINTS[user.role]}
        onSubmitEditing={form.submit}
      />
      <Submit label="Save name" write={update} onPress={form.submit} />
    </Sheet>
  )
}

export function PasswordSheet({ user, onClose }: AccountSheetProps): ReactElement {
  const change = useChangePassword()
  const [beforeNew, newPassword] = useNextField()
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    onSubmit: passwords => change.mutate(passwords, toastAndClose('Password changed', onClose)),
  })
  return (
    <Sheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      unsaved={form.dirty}
      onClose={onClose}
    >
      <PasswordField label="Current password" {...form.field('currentPassword')} {...beforeNew} />
      <PasswordField
        isNew
        label="New password"
        {...form.field('newPassword')}
        {...newPassword}
        onSubmitEditing={form.submit}
      />
      {user.role === 'host' && <KeyEndsNotice />}
      <Submit label="Save password" write={change} onPress={form.submit} />
    </Sheet>
  )
}

export function CredentialsSheet({ onClose }: AccountSheetProps): ReactElement {
  const add = useAddCredentials()
  const [beforePassword, password] = useNextField()
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: credentialsSchema,
    onSubmit: credentials =>
      add.mutate(credentials, toastAndClose('You can now sign in anywhere', onClose)),
  })
  return (
    <Sheet
      title="Keep your account"
      subtitle="Hosts never see your email."
      unsaved={form.dirty}
      onClose={onClose}
    >
      <EmailField {...form.field('email')} {...beforePassword} />
      <PasswordField
        isNew
        {...form.field('password')}
        {...password}
        onSubmitEditing={form.submit}
      />
      <Submit label="Save account" write={add} onPress={form.submit} />
    </Sheet>
  )
}
