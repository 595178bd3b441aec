import Repeat from 'lucide-react-native/icons/repeat'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Slot } from '@domain/venue'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'
import { OvernightPill, TimeFields } from '@app/venues/TimeFields'
import { describeRepeat } from '@app/venues/week'
import { RepeatSheet } from './RepeatSheet'

interface Props {
  /** "Friday", or "Friday slot 2". */
  name: string
  slot: Slot
  problem: string | null
  twelveHour: boolean
  onChange(slot: Slot): void
  onRemove(): void
  /** Shares the line under the times. */
  children?: ReactNode
}

export function SlotRow({
  name,
  slot,
  problem,
  twelveHour,
  onChange,
  onRemove,
  children,
}: Props): ReactElement {
  const [choosing, setChoosing] = useState(false)
  return (
    <Column gap="xs">
      <Row gap="hair" style={styles.times}>
        <TimeFields
          name={name}
          times={slot}
          invalid={problem !== null}
          twelveHour={twelveHour}
          onChange={times => onChange({ ...slot, ...times })}
        />
        <IconButton label={`Remove ${name} hours`} icon={Trash} look="bare" onPress={onRemove} />
      </Row>
      {problem !== null && (
        <Text kind="detail" color="danger" role="alert">
          {problem}
        </Text>
      )}
      <Row gap="sm" wrap style={styles.notes}>
        <Button
          label={describeRepeat(slot)}
          aria-label={`${describeRepeat(slot)}: change how often ${name} repeats`}
          icon={Repeat}
          look="quiet"
          compact
          onPress={() => setChoosing(true)}
          style={styles.repeat}
        />
        <OvernightPill slot={slot} />
        {children}
      </Row>
      {choosing && (
        <RepeatSheet slot={slot} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-end' },
  notes: { rowGap: 0 },
  repeat: { flexShrink: 1, paddingHorizontal: SPACE.xs },
})
