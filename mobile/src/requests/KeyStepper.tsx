import type { ReactElement } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { describeKey, formatKey } from '@domain/key-change'
import { MAX_KEY_CHANGE } from '@domain/request'
import { PlainView } from '@app/platform/plain-parts'
import { MinusPlus } from '@app/ui/kit/MinusPlus'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'

const STEPS = Array.from({ length: 2 * MAX_KEY_CHANGE + 1 }, (_step, at) => at - MAX_KEY_CHANGE)

interface Props {
  value: number
  onChange(value: number): void
  /** Said under the key, such as where it came from. */
  remark?: string | null
}

export function KeyStepper({ value, onChange, remark }: Props): ReactElement {
  const styles = useStyles()
  const isLit = (step: number): boolean => step >= Math.min(0, value) && step <= Math.max(0, value)

  function change(key: number): void {
    onChange(key)
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(describeKey(key))
  }

  return (
    <Column gap="sm" role="group" aria-label="Key change" style={styles.well}>
      <MinusPlus
        value={value}
        min={-MAX_KEY_CHANGE}
        max={MAX_KEY_CHANGE}
        lowerLabel="Lower the key"
        raiseLabel="Raise the key"
        onChange={change}
      >
        <Text kind="display" color={value === 0 ? 'text' : 'accentText'} style={styles.figure}>
          {formatKey(value)}
        </Text>
        <PlainView aria-hidden style={styles.scale}>
          {STEPS.map(step => (
            <PlainView
              key={step}
              style={[
                styles.step,
                { height: SPACE.md + step },
                isLit(step) && styles.lit,
                step === 0 && styles.origin,
              ]}
            />
          ))}
        </PlainView>
      </MinusPlus>
      <Column gap="hair">
        <Text kind="strong" centered>
          {describeKey(value)}
        </Text>
        {remark ? (
          <Text kind="detail" color="dim" centered>
            {remark}
          </Text>
        ) : null}
      </Column>
    </Column>
  )
}

const useStyles = themed(colors => ({
  well: {
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  figure: { fontVariant: ['tabular-nums'] },
  scale: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  step: { width: SIZE.rail, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  lit: { backgroundColor: colors.accent },
  origin: { backgroundColor: colors.text },
}))
