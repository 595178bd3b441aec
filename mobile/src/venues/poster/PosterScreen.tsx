import { useIsFocused, useNavigation } from '@react-navigation/native'
import Printer from 'lucide-react-native/icons/printer'
import Share2 from 'lucide-react-native/icons/share-2'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Linking, useWindowDimensions, View } from 'react-native'
import { posterLink, venueLink } from '@domain/links'
import type { Venue } from '@domain/venue'
import { useInvitation } from '@app/account/sign-in/hooks'
import { useAccount } from '@app/api/current-account'
import { useNotePrinted, usePoster, useShortCode } from '@app/connect/hooks'
import { useSharedAddress, WithSharedUrl } from '@app/connect/shared-address'
import { PrintedPage, printPage } from '@app/platform/printing'
import { shareText } from '@app/platform/share-text'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Loaded } from '@app/ui/kit/States'
import { pickHostVenue, usePreferences } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useMyVenues } from '@app/venues/hooks'
import { linkProblemOf } from '@app/venues/visibility'
import { OldPosterNotice } from './OldPosterNotice'
import { Poster, type PosterContent } from './Poster'
import { NO_WIFI, WifiFields, wifiProblems } from './WifiFields'

/** In CSS pixels, of which US Letter is 816 by 1,056 and A4 is 794 by 1,123. */
const PRINTED_WIDTH = 740

/** Open to anyone, like the link on it, so that it prints from a browser that is not signed in. */
export default function PosterScreen({ route }: ScreenProps<'Poster'>): ReactElement {
  const { venueId } = route.params
  const isHost = useAccount(account => account.user?.role === 'host')
  const hasAddress = Boolean(useSharedAddress()?.url)
  useEffect(() => {
    if (!hasAddress) return
    usePreferences.setState(({ postersSeen }) => ({
      postersSeen: [...new Set([...postersSeen, venueId])],
    }))
  }, [venueId, hasAddress])
  return isHost ? <HostsPoster venueId={venueId} /> : <PublicPoster venueId={venueId} />
}

/** A hidden venue has no invitation, but its host may print ahead. */
function HostsPoster({ venueId }: { venueId: string }): ReactElement {
  const venues = useMyVenues()
  const own = venues.data?.find(({ id }) => id === venueId)
  if (own) return <OwnPoster venue={own} />
  if (venues.data) return <PublicPoster venueId={venueId} />
  return (
    <Screen title="Poster">
      <Loaded query={venues}>{() => null}</Loaded>
    </Screen>
  )
}

function OwnPoster({ venue }: { venue: Venue }): ReactElement {
  const poster = usePoster(venue.id).data
  const noting = useNotePrinted(venue.id)
  const [triedUrl, setTriedUrl] = useState<string>()
  // No browser says whether a print was cancelled, so only the host can end a warning of old posters.
  const onPrint = (url: string): void =>
    poster?.printedUrl ? setTriedUrl(url) : noting.mutate(url)
  return (
    <PosterPage
      venueId={venue.id}
      name={venue.name}
      shortCode={poster?.shortCode ?? null}
      linkProblem={linkProblemOf(venue)}
      onPrint={onPrint}
      trialNotice={venue.session?.state !== 'open' && <ClosedNotice venueId={venue.id} />}
    >
      <OldPosterNotice venueId={venue.id} triedUrl={triedUrl} />
    </PosterPage>
  )
}

function ClosedNotice({ venueId }: { venueId: string }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Poster'>['navigation']>()
  function goToDashboard(): void {
    pickHostVenue(venueId)
    navigation.popTo('Dashboard')
  }
  return (
    <Notice
      title="Requests are closed now"
      message="The link shows your songs. To send a request from it, tap Open requests on the Dashboard."
    >
      <Button label="Go to Dashboard" look="secondary" compact onPress={goToDashboard} />
    </Notice>
  )
}

function PublicPoster({ venueId }: { venueId: string }): ReactElement {
  const invitation = useInvitation(venueId)
  const shortCode = useShortCode(venueId)
  if (invitation.data)
    return <PosterPage venueId={venueId} name={invitation.data.venueName} shortCode={shortCode} />
  return (
    <Screen title="Poster">
      <Loaded query={invitation}>{() => null}</Loaded>
    </Screen>
  )
}

interface PageProps extends Pick<PosterContent, 'venueId' | 'name' | 'shortCode'> {
  linkProblem?: string | null
  onPrint?(url: string): void
  /** Shown with the link for this computer, while no phone can get in. */
  trialNotice?: ReactNode
  children?: ReactNode
}

function PosterPage({
  linkProblem,
  onPrint,
  trialNotice,
  children,
  ...venue
}: PageProps): ReactElement {
  const address = useSharedAddress()
  const url = address?.url
  const focused = useIsFocused()
  // Held here alone: what is never stored or sent cannot leak.
  const [wifi, setWifi] = useState(NO_WIFI)
  if (!url) {
    return (
      <Screen title="Poster">
        <WithSharedUrl linkAt={own => venueLink(own, venue.venueId)}>{() => null}</WithSharedUrl>
        {address && trialNotice}
        {address && <Preview {...venue} url={null} wifi={null} />}
      </Screen>
    )
  }

  const isWifiRight = Object.keys(wifiProblems(wifi)).length === 0
  const content = { ...venue, url, wifi: isWifiRight && wifi.name !== '' ? wifi : null }
  return (
    <Screen
      title="Poster"
      subtitle="One for each table, and one for the door"
      footer={
        printPage ? (
          <Button label="Print" icon={Printer} disabled={!isWifiRight} onPress={printPage} />
        ) : (
          <HandOver
            link={posterLink(url, venue.venueId)}
            disabled={Boolean(linkProblem)}
            onHandedOver={() => onPrint?.(url)}
          />
        )
      }
    >
      {linkProblem ? <Notice tone="accent" message={linkProblem} /> : null}
      {children}
      {printPage && <WifiFields wifi={wifi} onChange={setWifi} />}
      <Preview {...content} />
      {focused && (
        <PrintedPage onPrint={() => onPrint?.(url)}>
          <Poster {...content} width={PRINTED_WIDTH} />
        </PrintedPage>
      )}
    </Screen>
  )
}

function Preview(content: PosterContent): ReactElement {
  const width = Math.min(SIZE.dialog, useWindowDimensions().width - 2 * SPACE.gutter)
  return (
    <View role="group" aria-label="Preview" tabIndex={0} style={{ alignItems: 'center' }}>
      <Poster {...content} width={width} />
    </View>
  )
}

interface HandOverProps {
  link: string
  disabled: boolean
  onHandedOver(): void
}

function HandOver({ link, disabled, onHandedOver }: HandOverProps): ReactElement {
  const [error, setError] = useState<Error | null>(null)
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Print from the browser"
        icon={Printer}
        disabled={disabled}
        onPress={() => Linking.openURL(link).then(onHandedOver, setError)}
      />
      <Button
        label="Send the poster’s link"
        icon={Share2}
        look="secondary"
        disabled={disabled}
        onPress={() => shareText(link).then(onHandedOver, setError)}
      />
    </>
  )
}
