import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Copy } from './Copy'
import { Touchable, type TouchableProps } from './Touchable'
import { themed, useColors } from '../theme'
import { RADIUS, SIZE, SPACE } from '../tokens'

interface Props extends TouchableProps {
  label: string
  icon: LucideIcon
  ink?: 'text' | 'danger'
}

/** An icon over a word. Several share a row. */
export function ActionTile({ label, icon: Icon, ink = 'text', ...touchable }: Props): ReactElement {
  const colors = useColors()
  return (
    <Touchable aria-label={label} {...touchable} style={useStyles().tile}>
      <Icon size={SIZE.icon} color={colors[ink]} />
      <Copy kind="tag" color={ink}>
        {label}
      </Copy>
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
}))
