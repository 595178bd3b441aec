import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement, ReactNode } from 'react'
import { TouchableCard } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { Column } from '../kit/Stack'
import { themed, useColors } from '../theme'
import { SIZE, SPACE } from '../tokens'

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
        <Copy kind="heading">{title}</Copy>
        <Copy kind="detail" color="dim">
          {detail}
        </Copy>
      </Column>
      <Mark size={SIZE.icon} color={chosen ? colors.accentText : colors.outline} />
    </TouchableCard>
  )
}

const useStyles = themed(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.md },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}))
