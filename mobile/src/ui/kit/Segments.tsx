import type { ReactElement } from 'react'
import { View } from 'react-native'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  /** One under another, for labels that may be long. */
  stacked?: boolean
  onChange(value: Value): void
}

/** One choice among a few, the chosen one filled with the accent. */
export function Segments<Value>({
  label,
  options,
  value,
  stacked,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, stacked && styles.stacked]}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text kind="strong" color={option.value === value ? 'onAccent' : 'dim'} centered>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themed(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.accent },
}))
