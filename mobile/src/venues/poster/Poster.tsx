import type { ReactElement } from 'react'
import { Text, View, type TextStyle } from 'react-native'
import { Logo } from '@app/ui/kit/Logo'
import { QrCode } from '@app/ui/kit/QrCode'
import { FIXED } from '@app/ui/tokens'

/** Upright, and squat enough for both A4 and US Letter. */
const POSTER_ASPECT = 1.36
const LONG_NAME = 24
const STEPS = ['Scan the code', 'Pick a song and a key', 'Your phone says when you’re next']

interface Props {
  name: string
  link: string
  width: number
}

/** Black on white, and drawn in hundredths of its width, so that preview and page agree. */
export function Poster({ name, link, width }: Props): ReactElement {
  const unit = width / 100
  const words = (content: string, size: number, weight: TextStyle['fontWeight']): ReactElement => (
    <Text
      allowFontScaling={false}
      style={{
        maxWidth: '100%',
        color: FIXED.ink,
        textAlign: 'center',
        fontSize: size * unit,
        lineHeight: size * unit * 1.2,
        fontWeight: weight,
      }}
    >
      {content}
    </Text>
  )
  return (
    <View
      style={{
        width,
        height: width * POSTER_ASPECT,
        padding: 6 * unit,
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: 2 * unit,
        backgroundColor: FIXED.paper,
      }}
    >
      <View style={{ alignItems: 'center', alignSelf: 'stretch', gap: 1.5 * unit }}>
        <Logo size={9 * unit} />
        {words('Sing tonight', 13, '800')}
        {words(name, name.length > LONG_NAME ? 4 : 6, '700')}
      </View>
      <QrCode text={link} label={`QR code for ${name}`} size={56 * unit} />
      <View style={{ flexDirection: 'row', alignSelf: 'stretch', gap: 4 * unit }}>
        {STEPS.map((step, index) => (
          <View key={step} style={{ flex: 1 }}>
            {words(String(index + 1), 5.5, '800')}
            {words(step, 3.4, '600')}
          </View>
        ))}
      </View>
      <View style={{ alignSelf: 'stretch', gap: unit }}>
        {words('No app to install. Just your name.', 3.4, '700')}
        {words(link, 2.1, '400')}
      </View>
    </View>
  )
}
