import type { ReactElement } from 'react'
import { View } from 'react-native'
import { describeKey, formatKey } from '@domain/key-change'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'

/** A key change, to be read at arm's length. The original key stays quiet, so a change stands out. */
export function KeyBadge({ keyChange }: { keyChange: number }): ReactElement {
  const styles = useStyles()
  const changed = keyChange !== 0
  const color = changed ? 'ground' : 'dim'
  return (
    <View
      accessible
      role="img"
      aria-label={`Key: ${describeKey(keyChange)}`}
      style={[styles.badge, changed && styles.changed]}
    >
      <Text kind="section" color={color}>
        Key
      </Text>
      <Text kind="figure" color={color} style={styles.figure}>
        {formatKey(keyChange)}
      </Text>
    </View>
  )
}

const useStyles = themed(colors => ({
  badge: {
    minWidth: SIZE.target + SPACE.md,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  changed: { backgroundColor: colors.text, borderColor: colors.text },
  figure: { marginTop: -SPACE.hair },
}))
