import type { ReactElement } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'
import { describeKey, formatKey } from '@domain/key-change'
import { MAX_KEY_CHANGE } from '@domain/request'
import { Copy } from '../kit/Copy'
import { MinusPlus } from '../kit/MinusPlus'
import { Column } from '../kit/Stack'
import { themed } from '../theme'
import { RADIUS, SIZE, SPACE } from '../tokens'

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
        <Copy kind="display" color={value === 0 ? 'text' : 'accentText'} style={styles.figure}>
          {formatKey(value)}
        </Copy>
        <View aria-hidden style={styles.scale}>
          {STEPS.map(step => (
            <View
              key={step}
              style={[
                styles.step,
                { height: SPACE.md + step },
                isLit(step) && styles.lit,
                step === 0 && styles.origin,
              ]}
            />
          ))}
        </View>
      </MinusPlus>
      <Column gap="hair">
        <Copy kind="strong" centered>
          {describeKey(value)}
        </Copy>
        {remark ? (
          <Copy kind="detail" color="dim" centered>
            {remark}
          </Copy>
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
