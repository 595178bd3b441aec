import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/account'
import { IconButton } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'

type Props = Partial<ComponentProps<typeof Field>>

/** For what must reach us exactly as it was typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const

export function NameField(field: Props): ReactElement {
  return (
    <Field
      label="Your name"
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...field}
    />
  )
}

export function EmailField(field: Props): ReactElement {
  return <Field label="Email" inputMode="email" autoComplete="email" {...VERBATIM} {...field} />
}

export function PasswordField({ isNew, ...field }: Props & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false)
  return (
    <Field
      label="Password"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          icon={shown ? EyeOff : Eye}
          look="bare"
          onPress={() => setShown(!shown)}
        />
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      {...VERBATIM}
      {...field}
    />
  )
}
