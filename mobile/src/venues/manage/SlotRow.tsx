import Moon from 'lucide-react-native/icons/moon'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Slot } from '@domain/venue'
import { TimePicker } from '@app/platform/TimePicker'
import { IconButton } from '@app/ui/kit/Button'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors, useScheme } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'
import { describeOvernight } from '@app/venues/week'

interface Props {
  /** "Friday", or "Friday slot 2". */
  name: string
  slot: Slot
  problem: string | null
  onChange(slot: Slot): void
  onRemove(): void
}

export function SlotRow({ name, slot, problem, onChange, onRemove }: Props): ReactElement {
  const colors = useColors()
  const scheme = useScheme()
  const overnight = describeOvernight(slot)
  const picker = (edge: 'start' | 'end'): ReactElement => (
    <Column gap="xs" style={styles.picker}>
      <Text kind="tag" color="dim" aria-hidden>
        {edge === 'start' ? 'Start' : 'End'}
      </Text>
      <TimePicker
        label={edge === 'start' ? `${name} start` : `${name} end`}
        value={slot[edge]}
        onChange={time => onChange({ ...slot, [edge]: time })}
        invalid={problem !== null}
        scheme={scheme}
        box={{
          minHeight: SIZE.target,
          paddingLeft: SPACE.sm + SPACE.hair,
          paddingRight: SPACE.xs,
          borderWidth: 1,
          borderRadius: RADIUS.control,
          borderColor: problem ? colors.danger : colors.outline,
          backgroundColor: colors.panel,
          color: colors.text,
          fontSize: TYPE.body.fontSize,
          fontWeight: '700',
        }}
      />
    </Column>
  )
  return (
    <Column gap="sm">
      <Row gap="hair" style={styles.times}>
        <Row gap="sm" wrap grow>
          {picker('start')}
          {picker('end')}
        </Row>
        <IconButton label={`Remove ${name} hours`} icon={Trash} look="bare" onPress={onRemove} />
      </Row>
      {problem !== null && (
        <Text kind="detail" color="danger" role="alert">
          {problem}
        </Text>
      )}
      {overnight !== null && (
        <Row>
          <Pill label={overnight} icon={Moon} />
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-end' }, picker: { flexGrow: 1 } })
