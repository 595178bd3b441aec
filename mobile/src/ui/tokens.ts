import type { TextStyle } from 'react-native'
import { PRESSED_OPACITY } from '@app/platform/plain-props'

const dark = {
  ground: '#12100d',
  glow: '#43300f',
  panel: '#1e1a15',
  /** A control or a pressed row, one step above a panel. */
  raised: '#2c261e',
  hairline: 'rgba(255, 240, 214, 0.1)',
  /** The edge of a field: 3:1 against what is around it. */
  outline: '#7d7362',
  scrim: 'rgba(6, 5, 3, 0.66)',
  text: '#f4efe6',
  dim: '#b8ae9a',
  /** A fill. Text in the accent's colour is `accentText`. */
  accent: '#ffa028',
  onAccent: '#241705',
  accentText: '#ffab42',
  accentTint: '#3a2810',
  danger: '#ff8c70',
  dangerTint: '#3a1d16',
  success: '#58d68a',
  successTint: '#15301f',
  /** New songs alone, and always with the word "New". */
  lemon: '#f5f13d',
  onLemon: '#222100',
  lemonTint: '#252113',
  /** The sea on our own map, whose land is a panel. */
  water: '#0d161b',
}

export type Colors = typeof dark

const light: Colors = {
  ground: '#faf5ec',
  glow: '#ffdca6',
  panel: '#fffefb',
  raised: '#f0e7d7',
  hairline: 'rgba(74, 50, 12, 0.14)',
  outline: '#8f836d',
  scrim: 'rgba(36, 23, 5, 0.45)',
  text: '#231a0f',
  dim: '#625743',
  accent: '#ffa028',
  onAccent: '#241705',
  accentText: '#874500',
  accentTint: '#ffe9c9',
  danger: '#ad2c15',
  dangerTint: '#fde4dc',
  success: '#146a39',
  successTint: '#dcf3e3',
  lemon: '#f5e216',
  onLemon: '#222100',
  lemonTint: '#fffde6',
  water: '#dbe9ec',
}

export const PALETTES = { dark, light }

/** The same in both themes: artwork sits in a dark well, and a QR code is black on white. */
export const FIXED = {
  well: '#17110a',
  cream: '#f4efe6',
  artwork: ['#ff5c65', '#ffa028', '#6f94ff', '#da81da', '#27e7bb', '#6fd8ff', '#ff9ad5'],
  paper: '#ffffff',
  ink: '#000000',
}

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 }

export const RADIUS = { small: 8, control: 13, card: 17, sheet: 22, round: 999 }

export const SIZE = {
  target: 44,
  button: 50,
  icon: 20,
  smallIcon: 15,
  tile: 46,
  rail: 4,
  menu: 300,
  dialog: 420,
  /** The widest that one column of content grows. */
  column: 680,
  /** From this window width on, a screen may use two columns, up to `page` wide. */
  wideFrom: 900,
  /** From this window width on, the queue's rows are set in columns. */
  tableFrom: 1180,
  page: 1240,
}

export const TYPE = {
  giant: { fontSize: 144, lineHeight: 156, fontWeight: '300', fontVariant: ['tabular-nums'] },
  hero: { fontSize: 42, lineHeight: 45, fontWeight: '800', letterSpacing: -1.2 },
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>

/** How far text follows the phone's text size. */
export const LARGE_TEXT = {
  /** No text grows past this size, so a title grows less than the words under it. */
  largest: 32,
  /** The most for a header or a footer, which would otherwise leave no room to scroll in. */
  inBars: 1.3,
}

export const OPACITY = { pressed: PRESSED_OPACITY, disabled: 0.45 }

export const MOTION_MS = 200

/** The stage screen is drawn at this size, in these text sizes, and scaled to fit the TV. */
export const STAGE = {
  width: 1920,
  height: 1080,
  margin: 72,
  side: 460,
  text: { small: 30, body: 38, heading: 52, title: 60, name: 124 },
}
