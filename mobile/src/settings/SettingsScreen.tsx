import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import KeyRound from 'lucide-react-native/icons/key-round'
import Pencil from 'lucide-react-native/icons/pencil'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { User } from '@domain/account'
import { useDeleteAccount } from '@app/account/hooks'
import { deletionWarning, describeAccount } from '@app/account/wording'
import { useAccount } from '@app/api/current-account'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { Touchable, type TouchableProps } from '@app/ui/kit/Touchable'
import { usePreferences, type ThemeChoice } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { CredentialsSheet, NameSheet, PasswordSheet } from './account-sheets'
import { AlertSettings } from './AlertSettings'

const THEMES: { value: ThemeChoice; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

const DISTANCE_UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'miles', label: 'Miles' },
] as const

const SHEETS = { name: NameSheet, password: PasswordSheet, credentials: CredentialsSheet }

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const user = useAccount(account => account.user)
  const theme = usePreferences(preferences => preferences.theme)
  const distanceUnit = usePreferences(preferences => preferences.distanceUnit)
  return (
    <Screen title="Settings">
      {user && <Profile user={user} />}
      {user && (
        <Section title="Alerts">
          <AlertSettings />
        </Section>
      )}
      <Section title="Theme">
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={chosen => usePreferences.setState({ theme: chosen })}
        />
      </Section>
      <Section title="Distances">
        <Segments
          label="Distances"
          options={DISTANCE_UNITS}
          value={distanceUnit}
          onChange={chosen => usePreferences.setState({ distanceUnit: chosen })}
        />
      </Section>
      {user && (
        <Section title="Helping">
          <Card>
            <SettingsRow
              label="Help a host"
              detail="Type the code from their invitation"
              icon={HandHelping}
              onPress={() => navigation.navigate('HelperInvitation')}
            />
          </Card>
        </Section>
      )}
      <Section title="Your data">
        <Card>
          <SettingsRow
            label="Diagnostic log"
            detail="To share when something goes wrong"
            icon={ScrollText}
            onPress={() => navigation.navigate('Diagnostics')}
          />
          {user && <Deletion user={user} />}
        </Card>
      </Section>
    </Screen>
  )
}

function Profile({ user }: { user: User }): ReactElement {
  const [editing, setEditing] = useState<keyof typeof SHEETS | null>(null)
  const OpenSheet = editing && SHEETS[editing]
  return (
    <Card>
      <Row>
        <Artwork seed={user.displayName} />
        <Column gap="hair" grow>
          <Text kind="heading">{user.displayName}</Text>
          <Text kind="detail" color="dim">
            {describeAccount(user)}
          </Text>
        </Column>
      </Row>
      {user.signInMethod === 'guest' && (
        <Notice
          tone="accent"
          message="Add an email and a password to keep your requests, favourites and keys, and to have them on any device."
        >
          <Button
            label="Add email and password"
            compact
            writes
            onPress={() => setEditing('credentials')}
          />
        </Notice>
      )}
      <SettingsRow
        label="Display name"
        detail="What other people see"
        icon={Pencil}
        writes
        onPress={() => setEditing('name')}
      />
      {user.signInMethod === 'password' && (
        <SettingsRow
          label="Change password"
          detail="Signs your other devices out"
          icon={KeyRound}
          writes
          onPress={() => setEditing('password')}
        />
      )}
      {OpenSheet && <OpenSheet user={user} onClose={() => setEditing(null)} />}
    </Card>
  )
}

function Deletion({ user }: { user: User }): ReactElement {
  const deletion = useDeleteAccount()

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: deletionWarning(user),
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    })
    if (!agreed) return
    // This screen is gone by the time it succeeds, so `onSuccess` would never run.
    deletion.mutateAsync().then(
      () => toast('Your account is deleted'),
      () => undefined,
    )
  }

  return (
    <>
      <SettingsRow
        label="Delete account"
        detail="Removes everything, for good"
        icon={Trash}
        destructive
        writes
        disabled={deletion.isPending}
        onPress={askToDelete}
      />
      <ErrorNotice error={deletion.error} />
    </>
  )
}

interface RowProps extends Pick<TouchableProps, 'onPress' | 'writes' | 'disabled'> {
  label: string
  detail: string
  icon: LucideIcon
  destructive?: boolean
}

export function SettingsRow({
  label,
  detail,
  icon: Icon,
  destructive,
  ...touchable
}: RowProps): ReactElement {
  const colors = useColors()
  return (
    <Touchable {...touchable} style={styles.row}>
      <Icon size={SIZE.icon} color={destructive ? colors.danger : colors.dim} />
      <Column gap="hair" grow>
        <Text kind="strong" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
      <ChevronRight size={SIZE.icon} color={colors.dim} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
})
