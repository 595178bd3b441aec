import CircleCheck from 'lucide-react-native/icons/circle-check'
import ListMusic from 'lucide-react-native/icons/list-music'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import type { Role } from '@domain/account'
import { TRIAL } from '@domain/subscription'
import { TouchableCard } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { Column, Row } from '../kit/Stack'
import { themed, useColors } from '../theme'
import { SIZE, SPACE } from '../tokens'

const ROLES = [
  { role: 'patron', label: 'Patron', icon: MicVocal, detail: 'Find a night and request songs' },
  {
    role: 'host',
    label: 'Host',
    icon: ListMusic,
    detail: `Run the queue, with a ${TRIAL.days}-day trial`,
  },
] as const

export function RoleChoice({
  value,
  onChange,
}: {
  value: Role
  onChange(role: Role): void
}): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Row role="radiogroup" aria-label="Role" style={styles.pair}>
      {ROLES.map(({ role, label, icon: Icon, detail }) => (
        <TouchableCard
          key={role}
          role="radio"
          aria-label={`${label}: ${detail}`}
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.card, role === value && styles.chosen]}
        >
          <Row style={styles.marks}>
            <Icon size={SPACE.xl} color={role === value ? colors.accentText : colors.dim} />
            {role === value && <CircleCheck size={SIZE.icon} color={colors.accentText} />}
          </Row>
          <Column gap="hair">
            <Copy kind="heading">{label}</Copy>
            <Copy kind="detail" color="dim">
              {detail}
            </Copy>
          </Column>
        </TouchableCard>
      ))}
    </Row>
  )
}

const useStyles = themed(colors => ({
  pair: { alignItems: 'stretch' },
  card: { flex: 1 },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  marks: { justifyContent: 'space-between', alignItems: 'flex-start' },
}))
