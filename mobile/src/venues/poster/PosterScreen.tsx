import { useIsFocused } from '@react-navigation/native'
import Printer from 'lucide-react-native/icons/printer'
import Share2 from 'lucide-react-native/icons/share-2'
import { useEffect, useState, type ReactElement } from 'react'
import { Linking, Text, useWindowDimensions, View, type TextStyle } from 'react-native'
import { isLoopback, posterLink, venueLink } from '@domain/links'
import { useInvitation } from '@app/account/sign-in/hooks'
import { useAccount } from '@app/api/current-account'
import { PrintedPage, printPage } from '@app/platform/printing'
import { shareText } from '@app/platform/share-text'
import { Button } from '@app/ui/kit/Button'
import { Logo } from '@app/ui/kit/Logo'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Screen } from '@app/ui/kit/Screen'
import { Loaded } from '@app/ui/kit/States'
import { usePreferences } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { FIXED, SIZE, SPACE } from '@app/ui/tokens'
import { useMyVenues } from '@app/venues/hooks'
import { linkProblemOf } from '@app/venues/visibility'

/** In CSS pixels, of which US Letter is 816 by 1,056 and A4 is 794 by 1,123. */
const PRINTED_WIDTH = 740

/** Open to anyone, like the link on it, so that it prints from a browser that is not signed in. */
export default function PosterScreen({ route }: ScreenProps<'Poster'>): ReactElement {
  const { venueId } = route.params
  const isHost = useAccount(account => account.user?.role === 'host')
  useEffect(() => {
    usePreferences.setState(({ postersSeen }) => ({
      postersSeen: [...new Set([...postersSeen, venueId])],
    }))
  }, [venueId])
  return isHost ? <HostsPoster venueId={venueId} /> : <PublicPoster venueId={venueId} />
}

/** A hidden venue has no invitation, but its host may print ahead. */
function HostsPoster({ venueId }: { venueId: string }): ReactElement {
  const venues = useMyVenues()
  const own = venues.data?.find(({ id }) => id === venueId)
  if (own) return <PosterPage venueId={venueId} name={own.name} linkProblem={linkProblemOf(own)} />
  if (venues.data) return <PublicPoster venueId={venueId} />
  return (
    <Screen title="Poster">
      <Loaded query={venues}>{() => null}</Loaded>
    </Screen>
  )
}

function PublicPoster({ venueId }: { venueId: string }): ReactElement {
  const invitation = useInvitation(venueId)
  if (invitation.data) return <PosterPage venueId={venueId} name={invitation.data.venueName} />
  return (
    <Screen title="Poster">
      <Loaded query={invitation}>{() => null}</Loaded>
    </Screen>
  )
}

interface PageProps {
  venueId: string
  name: string
  linkProblem?: string | null
}

function PosterPage({ venueId, name, linkProblem }: PageProps): ReactElement {
  const serverUrl = useAccount(account => account.serverUrl)
  const focused = useIsFocused()
  const width = Math.min(SIZE.dialog, useWindowDimensions().width - 2 * SPACE.gutter)
  const link = venueLink(serverUrl, venueId)
  return (
    <Screen
      title="Poster"
      subtitle="One for each table, and one for the door"
      footer={
        printPage ? (
          <Button label="Print" icon={Printer} onPress={printPage} />
        ) : (
          <HandOver link={posterLink(serverUrl, venueId)} disabled={Boolean(linkProblem)} />
        )
      }
    >
      {linkProblem ? <Notice tone="accent" message={linkProblem} /> : null}
      {isLoopback(serverUrl) && (
        <Notice
          tone="accent"
          title="Phones cannot follow this code"
          message={`${serverUrl} works on this device only. Open the app at the server’s network address, and print from there.`}
        />
      )}
      <View role="group" aria-label="Preview" tabIndex={0} style={{ alignItems: 'center' }}>
        <Poster name={name} link={link} width={width} />
      </View>
      {focused && (
        <PrintedPage>
          <Poster name={name} link={link} width={PRINTED_WIDTH} />
        </PrintedPage>
      )}
    </Screen>
  )
}

function HandOver({ link, disabled }: { link: string; disabled: boolean }): ReactElement {
  const [error, setError] = useState<Error | null>(null)
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Print from the browser"
        icon={Printer}
        disabled={disabled}
        onPress={() => Linking.openURL(link).catch(setError)}
      />
      <Button
        label="Send the poster’s link"
        icon={Share2}
        look="secondary"
        disabled={disabled}
        onPress={() => shareText(link).catch(setError)}
      />
    </>
  )
}

/** Upright, and squat enough for both A4 and US Letter. */
const POSTER_ASPECT = 1.36
const LONG_NAME = 24
const STEPS = ['Scan the code', 'Pick a song and a key', 'Your phone says when you’re next']

interface PosterProps {
  name: string
  link: string
  width: number
}

/** Black on white, and drawn in hundredths of its width, so that preview and page agree. */
export function Poster({ name, link, width }: PosterProps): ReactElement {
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
