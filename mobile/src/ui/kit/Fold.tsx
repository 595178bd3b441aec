import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { Card } from './Card'
import { Column, Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  title: string
  detail: string
  /** Such as while something inside has an error. */
  heldOpen?: boolean
  children: ReactNode
}

/** A card that starts closed, for what most people never need. */
export function Fold({ title, detail, heldOpen = false, children }: Props): ReactElement {
  const colors = useColors()
  const [open, setOpen] = useState(false)
  if (heldOpen && !open) setOpen(true)
  const Chevron = open ? ChevronUp : ChevronDown
  return (
    <Card>
      <Column gap="hair">
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
          <Row style={{ flexGrow: 1 }}>
            <Text kind="strong" style={{ flex: 1 }}>
              {title}
            </Text>
            <Chevron size={SIZE.icon} color={colors.dim} />
          </Row>
        </Touchable>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
      {open && children}
    </Card>
  )
}
