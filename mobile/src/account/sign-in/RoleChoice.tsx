import ListMusic from 'lucide-react-native/icons/list-music'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { useEffect, type ReactElement } from 'react'
import type { Role } from '@domain/account'
import { TRIAL } from '@domain/subscription'
import { ChoiceCard } from '@app/ui/kit/ChoiceCard'
import { Notice } from '@app/ui/kit/Notice'
import { Column } from '@app/ui/kit/Stack'
import { useColors } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { useSignInOptions } from './hooks'

const ROLES = [
  { role: 'patron', title: 'Patron', icon: MicVocal, detail: 'Find a night and request songs' },
  {
    role: 'host',
    title: 'Host',
    icon: ListMusic,
    detail: `Run the night, with a ${TRIAL.days}-day trial`,
  },
] as const

export function RoleChoice({
  value,
  onChange,
}: {
  value: Role
  onChange(role: Role): void
}): ReactElement {
  const colors = useColors()
  const isClosed = useSignInOptions().data?.newHosts === 'closed'
  useEffect(() => {
    if (isClosed && value === 'host') onChange('patron')
  }, [isClosed, value, onChange])

  if (isClosed) {
    return (
      <Notice
        title="This server is not taking new hosts"
        message="You are joining as a patron. To run a night, ask whoever runs the server to make you a host afterwards."
      />
    )
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label="Role">
      {ROLES.map(({ role, icon: Icon, ...words }) => (
        <ChoiceCard
          key={role}
          {...words}
          chosen={role === value}
          leading={<Icon size={SPACE.xl} color={role === value ? colors.accentText : colors.dim} />}
          onPress={() => onChange(role)}
        />
      ))}
    </Column>
  )
}
