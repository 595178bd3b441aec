import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { Column, Row } from './Stack'

interface Props {
  value: number
  min: number
  max: number
  step?: number
  lowerLabel: string
  raiseLabel: string
  onChange(value: number): void
  /** The value, as the user should read it. */
  children: ReactNode
}

export function MinusPlus({ value, min, max, step = 1, onChange, ...props }: Props): ReactElement {
  return (
    <Row>
      <IconButton
        label={props.lowerLabel}
        icon={Minus}
        repeats
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        style={styles.button}
      />
      <Column gap="hair" grow aria-live="polite" style={styles.value}>
        {props.children}
      </Column>
      <IconButton
        label={props.raiseLabel}
        icon={Plus}
        repeats
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        style={styles.button}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { width: SIZE.target + SPACE.md, height: SIZE.target + SPACE.md },
  value: { alignItems: 'center' },
})
