import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { themed } from '../theme'
import { RADIUS, SPACE } from '../tokens'
import { Touchable, type TouchableProps } from './Touchable'

export function Card({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[useStyles().card, style]} />
}

/** A card that is one button. It must hold no other control. */
export function TouchableCard({ style, ...touchable }: TouchableProps): ReactElement {
  return <Touchable {...touchable} style={[useStyles().card, style]} />
}

const useStyles = themed(colors => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
}))
