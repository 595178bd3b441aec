import type { ReactElement } from 'react'
import { View } from 'react-native'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Pick<TouchableProps, 'disabled' | 'writes' | 'aria-label'> {
  label: string
  detail?: string
  on: boolean
  onChange(on: boolean): void
}

/** The whole row is the switch, which is easier to hit than the knob. */
export function SwitchRow({ label, detail, on, onChange, ...touchable }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      {...touchable}
      style={styles.row}
    >
      <Column gap="hair" grow>
        <Text kind="strong">{label}</Text>
        {detail !== undefined && (
          <Text kind="detail" color="dim">
            {detail}
          </Text>
        )}
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.knob, on && styles.knobOn]} />
      </View>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: SIZE.button,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  knob: {
    width: SIZE.icon,
    height: SIZE.icon,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dim,
  },
  knobOn: { backgroundColor: colors.onAccent },
}))
