import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { PlainView } from '@app/platform/plain-parts'
import { themed, useColors, useTone, type Tone } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  label: string
  icon?: LucideIcon
}

function Badge({
  label,
  icon: Icon,
  fill,
  ink,
}: Props & { fill: string; ink: string }): ReactElement {
  const styles = useStyles()
  return (
    <PlainView style={[styles.pill, { backgroundColor: fill }]}>
      {Icon && <Icon size={SIZE.smallIcon} color={ink} />}
      <Text kind="tag" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </PlainView>
  )
}

/** A status, in a word or two. */
export function Pill({ tone = 'neutral', ...badge }: Props & { tone?: Tone }): ReactElement {
  return <Badge {...badge} {...useTone(tone)} />
}

export const NewTag = memo(function NewSongTag(): ReactElement {
  const colors = useColors()
  return <Badge label="New" fill={colors.lemon} ink={colors.onLemon} />
})

/** A filter or a choice that is on or off. */
export function TogglePill({
  label,
  icon: Icon,
  on,
  onPress,
}: Props & { on: boolean; onPress(): void }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const ink = on ? 'onAccent' : 'text'
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={[styles.toggle, on && styles.toggleOn]}
    >
      {Icon && <Icon size={SIZE.smallIcon} color={colors[ink]} />}
      <Text kind="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.hair,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  toggleOn: { backgroundColor: colors.accent, borderColor: colors.accent },
}))
