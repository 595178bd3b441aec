import type { LucideIcon, LucideProps } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, type Colors } from '@app/ui/tokens'
import { useLockWhile } from './saving'
import { useJustChanged } from './tap-guard'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  success: { fill: 'successTint', ink: 'success' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  quiet: { fill: null, ink: 'accentText' },
  bare: { fill: null, ink: 'text' },
} satisfies Record<string, { fill: keyof Colors | null; ink: keyof Colors }>

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  /** A lighter second line. Both lines are then cut short rather than wrapped. */
  detail?: string
  look?: keyof typeof LOOKS
  icon?: LucideIcon
  /** For a row of actions, where a full-height button would shout. */
  compact?: boolean
  busy?: boolean
  /** It saves the screen's form, whose controls are locked while it is busy. */
  saves?: boolean
}

/** An icon costs more to draw than the rest of its button, and seldom changes with it. */
const ButtonIcon = memo(function KeptIcon({
  icon: Icon,
  ...looks
}: LucideProps & { icon: LucideIcon }): ReactElement {
  return <Icon {...looks} />
})

export function Button({
  label,
  detail,
  look = 'primary',
  icon,
  compact,
  busy,
  saves = false,
  disabled,
  style,
  ...touchable
}: Props): ReactElement {
  const colors = useColors()
  const { fill, ink } = LOOKS[look]
  useLockWhile(Boolean(busy && touchable.writes), saves)
  const justChanged = useJustChanged(touchable.writes ? label : null)
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        detail !== undefined && styles.twoLines,
        justChanged && styles.untouchable,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && (
        <ButtonIcon icon={icon} size={SIZE.icon} color={colors[ink]} style={styles.icon} />
      )}
      <Text
        kind={compact ? 'strong' : 'heading'}
        color={ink}
        centered
        numberOfLines={detail === undefined ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text kind="detail" color={ink} centered numberOfLines={1}>
          {detail}
        </Text>
      )}
    </Touchable>
  )
}

/** A round button with an icon alone. Its label is for screen readers. */
export function IconButton({
  label,
  look = 'secondary',
  icon,
  style,
  ...touchable
}: Omit<Props, 'detail' | 'compact' | 'busy' | 'saves'> & { icon: LucideIcon }): ReactElement {
  const colors = useColors()
  const { fill, ink } = LOOKS[look]
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[styles.round, fill && { backgroundColor: colors[fill] }, style]}
    >
      <ButtonIcon icon={icon} size={SIZE.icon + SPACE.hair} color={colors[ink]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.md },
  twoLines: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  untouchable: { pointerEvents: 'none' },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
})
