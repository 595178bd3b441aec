import type { ReactElement } from 'react'
import { MAX_WIFI_NAME, WIFI_PASSWORD_LENGTH, type Wifi } from '@domain/poster'
import { Field } from '@app/ui/kit/Field'
import { Fold } from '@app/ui/kit/Fold'
import { SwitchRow } from '@app/ui/kit/SwitchRow'

export const NO_WIFI: Wifi = { name: '', password: '', isHidden: false }

/** A plain field, so that no keyboard learns the password and no browser offers to save it. */
const AS_TYPED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const

export function wifiProblems({
  name,
  password,
}: Wifi): Partial<Record<'name' | 'password', string>> {
  const { min, max } = WIFI_PASSWORD_LENGTH
  if (name.length > MAX_WIFI_NAME)
    return { name: `A network’s name has at most ${MAX_WIFI_NAME} characters.` }
  if (password === '') return {}
  if (name === '') return { name: 'Type the network’s name too.' }
  return password.length < min || password.length > max
    ? { password: `A Wi-Fi password has ${min} to ${max} characters.` }
    : {}
}

/** A space may really be part of either, so it is pointed out and not removed. */
const hintFor = (text: string, usual: string): string =>
  text === text.trim()
    ? usual
    : 'This starts or ends with a space. Remove it, unless the real one does too.'

export function WifiFields({
  wifi,
  onChange,
}: {
  wifi: Wifi
  onChange(wifi: Wifi): void
}): ReactElement {
  const problems = wifiProblems(wifi)
  return (
    <Fold
      title="Add the Wi-Fi"
      detail="Optional: a second code that joins it. It is printed, and is not saved or sent anywhere."
      heldOpen={Object.keys(problems).length > 0}
    >
      <Field
        label="Network name"
        value={wifi.name}
        onChangeText={name => onChange({ ...wifi, name })}
        error={problems.name}
        hint={hintFor(wifi.name, 'Exactly as phones list it. Capitals count.')}
        {...AS_TYPED}
      />
      <Field
        label="Wi-Fi password"
        value={wifi.password}
        onChangeText={password => onChange({ ...wifi, password })}
        error={problems.password}
        hint={hintFor(
          wifi.password,
          'Whoever sees the poster can read it. Leave it empty for an open network.',
        )}
        {...AS_TYPED}
      />
      <SwitchRow
        label="The network is hidden"
        on={wifi.isHidden}
        onChange={isHidden => onChange({ ...wifi, isHidden })}
      />
    </Fold>
  )
}
