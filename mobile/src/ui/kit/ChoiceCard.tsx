import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement, ReactNode } from 'react'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { TouchableCard } from './Card'
import { Column } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  detail: string
  chosen: boolean
  leading?: ReactNode
  onPress(): void
}

/** One option of a `radiogroup`, with room to say what it means. */
export function ChoiceCard({ title, detail, chosen, leading, onPress }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const Mark = chosen ? CircleCheck : Circle
  return (
    <TouchableCard
      role="radio"
      aria-label={`${title}: ${detail}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      {leading}
      <Column gap="hair" grow>
        <Text kind="heading">{title}</Text>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
      <Mark size={SIZE.icon} color={chosen ? colors.accentText : colors.outline} />
    </TouchableCard>
  )
}

const useStyles = themed(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.md },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}))
