import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
  label: string
  icon: LucideIcon
  ink?: 'text' | 'danger'
  /** Three to a row, so that several rows line up. */
  inGrid?: boolean
}

/** An icon over a word. Several share a row. */
export function ActionTile({
  label,
  icon: Icon,
  ink = 'text',
  inGrid,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.tile, inGrid && styles.third]}>
      <Icon size={SIZE.icon} color={colors[ink]} />
      <Text kind="tag" color={ink}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: SIZE.button,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm + SPACE.hair,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  third: { minWidth: '31%' },
}))
