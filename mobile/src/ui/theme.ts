import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'
import { usePreferences } from '../state/preferences'
import { PALETTES, SIZE, type Colors } from './tokens'

export type Scheme = keyof typeof PALETTES

export function useScheme(): Scheme {
  const choice = usePreferences(preferences => preferences.theme)
  const system = useColorScheme() === 'light' ? 'light' : 'dark'
  return choice === 'system' ? system : choice
}

export const useColors = (): Colors => PALETTES[useScheme()]

/** Makes a hook that gives a style sheet in the current theme. Each sheet is built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {}
  return function useStyles() {
    const scheme = useScheme()
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])))
  }
}

export const useIsWide = (): boolean => useWindowDimensions().width >= SIZE.wideFrom

export type Tone = 'neutral' | 'accent' | 'success' | 'danger'

/** A soft fill, and the text colour that reads on it. */
export function useTone(tone: Tone): { fill: string; ink: string } {
  const colors = useColors()
  return {
    neutral: { fill: colors.raised, ink: colors.dim },
    accent: { fill: colors.accentTint, ink: colors.accentText },
    success: { fill: colors.successTint, ink: colors.success },
    danger: { fill: colors.dangerTint, ink: colors.danger },
  }[tone]
}
