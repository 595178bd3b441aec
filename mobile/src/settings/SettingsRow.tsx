import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable, type TouchableProps } from '@app/ui/kit/Touchable'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'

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
        <Text kind="strong" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
      <ChevronRight size={SIZE.icon} color={colors.dim} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
})
