import { createContext, useContext } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'
import { usePreferences } from './preferences'
import { PALETTES, SIZE, type Colors } from './tokens'

export type Scheme = keyof typeof PALETTES

/** The user's choice, or else the system's. */
export function useWantedScheme(): Scheme {
  const choice = usePreferences(preferences => preferences.theme)
  const system = useColorScheme() === 'light' ? 'light' : 'dark'
  return choice === 'system' ? system : choice
}

/** Every piece of text reads the scheme, so only the app's root listens for a change. */
export const SchemeContext = createContext<Scheme>('dark')

export const useScheme = (): Scheme => useContext(SchemeContext)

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

/** A style for each token. A browser draws a sheet's styles as classes, far faster than inline ones. */
export function styleForEach<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)])
  return Object.fromEntries(styles)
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
