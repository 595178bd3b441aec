import type { ReactElement } from 'react'
import { Text, View, type TextStyle } from 'react-native'
import { isOnLocalNetwork } from '@domain/address'
import { venueLink } from '@domain/links'
import { shortAddress, wifiCode, type Wifi } from '@domain/poster'
import { Logo } from '@app/ui/kit/Logo'
import { QrCode } from '@app/ui/kit/QrCode'
import { FIXED } from '@app/ui/tokens'

/** Upright, and squat enough for both A4 and US Letter. */
const POSTER_ASPECT = 1.36
const LONG_NAME = 24
const LONG_ADDRESS = 48
const LONG_WIFI = 24
const LATER_STEPS = ['Pick a song\nand a key', 'Watch your place in the queue']

export interface PosterContent {
  venueId: string
  name: string
  /** Null makes a sample, with a blank for its code. */
  url: string | null
  shortCode: string | null
  wifi: Wifi | null
}

/** Black on white, and drawn in hundredths of its width, so that preview and page agree. */
export function Poster(props: PosterContent & { width: number }): ReactElement {
  const { venueId, name, url, shortCode, wifi, width } = props
  const unit = width / 100
  const link = url && venueLink(url, venueId)
  const typed = url && shortCode ? `Or type ${shortAddress(url, shortCode)}` : link
  const codeSize = (wifi ? 46 : 54) * unit
  const firstStep =
    url && isOnLocalNetwork(url) && !wifi ? 'Join our Wi-Fi, and scan the code' : 'Scan the code'
  const words = (
    content: string,
    size: number,
    weight: TextStyle['fontWeight'],
    textAlign: TextStyle['textAlign'] = 'center',
  ): ReactElement => (
    <Text
      allowFontScaling={false}
      style={{
        maxWidth: '100%',
        color: FIXED.ink,
        textAlign,
        fontSize: size * unit,
        lineHeight: size * unit * 1.2,
        fontWeight: weight,
      }}
    >
      {content}
    </Text>
  )
  const wifiLine = (label: string, value: string): ReactElement =>
    words(`${label}: ${value}`, value.length > LONG_WIFI ? 2.1 : 3, '500', 'left')
  return (
    <View
      style={{
        width,
        height: width * POSTER_ASPECT,
        padding: (wifi ? 4 : 6) * unit,
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: 2 * unit,
        backgroundColor: FIXED.paper,
      }}
    >
      <View style={{ alignItems: 'center', alignSelf: 'stretch', gap: 1.5 * unit }}>
        {!wifi && <Logo size={9 * unit} />}
        {words('Sing tonight', wifi ? 10 : 13, '800')}
        {words(name, name.length > LONG_NAME ? 3.6 : 6, '700')}
      </View>
      {wifi && (
        <View
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            alignSelf: 'stretch',
            gap: 2 * unit,
            padding: unit,
            borderWidth: 0.3 * unit,
            borderRadius: 2 * unit,
            borderColor: FIXED.ink,
          }}
        >
          <QrCode text={wifiCode(wifi)} label="QR code that joins the Wi-Fi" size={24 * unit} />
          <View style={{ flex: 1, gap: unit }}>
            {words('First, join the Wi-Fi', 4.6, '800', 'left')}
            {wifiLine('Network', wifi.name)}
            {wifi.password !== '' && wifiLine('Password', wifi.password)}
          </View>
        </View>
      )}
      {link ? (
        <QrCode text={link} label={`QR code for ${name}`} size={codeSize} />
      ) : (
        <View
          style={{
            width: codeSize,
            height: codeSize,
            justifyContent: 'center',
            padding: 6 * unit,
            borderWidth: 0.3 * unit,
            borderStyle: 'dashed',
            borderRadius: 2 * unit,
            borderColor: FIXED.ink,
          }}
        >
          {words('Your code appears here once phones can reach the server', 4, '600')}
        </View>
      )}
      <View style={{ flexDirection: 'row', alignSelf: 'stretch', gap: 3 * unit }}>
        {[firstStep, ...LATER_STEPS].map((step, index) => (
          <View key={step} style={{ flex: 1 }}>
            {words(String(index + 1), 5.5, '800')}
            {words(step, 3, '600')}
          </View>
        ))}
      </View>
      <View style={{ alignSelf: 'stretch', gap: unit }}>
        {words('No app to install. Just your name.', 3.4, '700')}
        {typed !== null && words(typed, typed.length > LONG_ADDRESS ? 2.1 : 3.2, '500')}
      </View>
    </View>
  )
}
