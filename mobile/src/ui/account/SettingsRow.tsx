import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Copy } from '../kit/Copy'
import { Column } from '../kit/Stack'
import { Touchable, type TouchableProps } from '../kit/Touchable'
import { useColors } from '../theme'
import { SIZE, SPACE } from '../tokens'

interface Props extends Pick<TouchableProps, 'onPress' | 'writes' | 'disabled'> {
  label: string
  detail: string
  icon: LucideIcon
  destructive?: boolean
}

export function SettingsRow({
  label,
  detail,
  icon: Icon,
  destructive,
  ...touchable
}: Props): ReactElement {
  const colors = useColors()
  return (
    <Touchable {...touchable} style={styles.row}>
      <Icon size={SIZE.icon} color={destructive ? colors.danger : colors.dim} />
      <Column gap="hair" grow>
        <Copy kind="strong" color={destructive ? 'danger' : 'text'}>
          {label}
        </Copy>
        <Copy kind="detail" color="dim">
          {detail}
        </Copy>
      </Column>
      <ChevronRight size={SIZE.icon} color={colors.dim} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
})
