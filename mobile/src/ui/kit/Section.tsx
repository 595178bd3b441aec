import type { ReactElement, ReactNode } from 'react'
import { SectionLabel } from './Copy'
import { Column } from './Stack'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Column>
  )
}
