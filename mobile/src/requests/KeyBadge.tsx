import type { ReactElement } from 'react'
import { describeKey, formatKey } from '@domain/key-change'
import { PlainView } from '@app/platform/plain-parts'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'

/** A key change, to be read at arm's length. The original key shows nothing, so a change stands out. */
export function KeyBadge({ keyChange }: { keyChange: number }): ReactElement | null {
  const styles = useStyles()
  if (keyChange === 0) return null
  return (
    <PlainView
      accessible
      role="img"
      aria-label={`Key: ${describeKey(keyChange)}`}
      style={styles.badge}
    >
      <Text kind="section" color="ground">
        Key
      </Text>
      <Text kind="figure" color="ground" style={styles.figure}>
        {formatKey(keyChange)}
      </Text>
    </PlainView>
  )
}

const useStyles = themed(colors => ({
  badge: {
    minWidth: SIZE.target + SPACE.md,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  figure: { marginTop: -SPACE.hair },
}))
