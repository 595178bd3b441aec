import type { ReactElement, ReactNode } from 'react'
import type { PlainViewProps } from '@app/platform/plain-props'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { Column } from './Stack'
import { SectionLabel } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export function Card({ style, ...view }: PlainViewProps): ReactElement {
  return <Column {...view} style={[useStyles().card, style]} />
}

/** A card that is one button. It must hold no other control. */
export function TouchableCard({ style, ...touchable }: TouchableProps): ReactElement {
  return <Touchable {...touchable} style={[useStyles().card, style]} />
}

const useStyles = themed(colors => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
}))

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Column>
  )
}
