import { useIsFocused } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Menu from 'lucide-react-native/icons/menu'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { describeKey } from '@domain/key-change'
import { isOnStage } from '@domain/on-stage'
import { finishedRequests } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { CallAnswerButtons } from '@app/alerts/AnswerButtons'
import { HeadsUpButton } from '@app/alerts/HeadsUpChoice'
import { useAlertObstacle, usePush, useRequestPollInterval } from '@app/alerts/hooks'
import { useAlertLimit } from '@app/alerts/use-alert-limit'
import {
  describeLead,
  describeMyWait,
  describePlace,
  describeSongTime,
  soonestRequest,
} from '@app/alerts/wait'
import { isGone, useDeclared } from '@app/api/declare-query'
import { useOnline } from '@app/api/online'
import { useNow } from '@app/lib/clock'
import { useKeepAwake } from '@app/platform/keep-awake'
import { StatusBar } from '@app/platform/status-bar'
import { useMyRequests } from '@app/requests/hooks'
import { describeCall } from '@app/requests/wording'
import { Button } from '@app/ui/kit/Button'
import { Column, Row } from '@app/ui/kit/Stack'
import { DARK, DarkText } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { openSideMenu, type ScreenProps } from '@app/ui/routes'
import { FIXED, RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { venueQuery } from '@app/venues/hooks'
import { useLastVenue, useNoteVenue } from '@app/venues/last-venue'
import { DarkBreakLine } from './tonight/OnStage'
import { AwayButtons } from './AwayButtons'
import { describeEnding, describeListening, describeSinging, SCREEN_WORDS } from './wording'

const NOTHING_ASKED = {
  title: 'Nothing to wait for',
  message: 'When you have asked for a song, your place in the queue shows here.',
}
const CALLED_AT_CLOSE = {
  title: 'The night has closed',
  message: 'You were up next. Ask the host if you can still sing.',
}
const NIGHT_GONE = {
  title: 'This night has ended',
  message: 'Your request is no longer in any queue.',
}

/** Nearly all black, so that it can stay on through a long wait at little cost to the battery. */
export default function WaitingScreen({ navigation }: ScreenProps<'Waiting'>): ReactElement {
  const { data, error } = useMyRequests(useRequestPollInterval())
  const now = useNow(15 * SECOND)
  const requests = data ?? []
  const request = soonestRequest(requests, now)
  const [ended] = finishedRequests(requests)
  const isFocused = useIsFocused()
  const lastVenue = useLastVenue()
  const venue = useDeclared(venueQuery(lastVenue?.id ?? ''), { enabled: !!lastVenue && !request })
  useNoteVenue(request?.venueId, request?.venueName)

  // With a second request waiting, the view would otherwise change songs without a word.
  const [awaitedIds] = useState(() => new Set<string>())
  if (request) awaitedIds.add(request.id)
  const wasTakenAway =
    ended && awaitedIds.has(ended.id) && ended.status !== 'sung' && ended.cancelledBy !== 'patron'

  function whyNoWait(): { title: string; message: string } {
    if (requests.some(({ status }) => status === 'upnext')) return CALLED_AT_CLOSE
    const singing = requests.find(mine => isOnStage(mine, now))
    if (singing) return describeSinging(singing)
    if (ended) return describeEnding(ended)
    if (!data && error) {
      return {
        title: 'Your place could not be loaded',
        message: `${error.message} Listen for your name.`,
      }
    }
    if (!data) return { title: 'Loading…', message: '' }
    return awaitedIds.size > 0 || isGone(venue.error) ? NIGHT_GONE : NOTHING_ASKED
  }

  return (
    <SafeAreaView role="main" style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row style={styles.header}>
        <Touchable
          aria-label="Back"
          onPress={() => navigation.popTo('MyRequests')}
          style={styles.iconButton}
        >
          <ChevronLeft color={DARK.dim} />
        </Touchable>
        <DarkText kind="section" color="dim" role="heading" aria-level={1}>
          Waiting view
        </DarkText>
        <Touchable aria-label="Menu" onPress={openSideMenu} style={styles.iconButton}>
          <Menu color={DARK.dim} />
        </Touchable>
      </Row>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        {request ? (
          <>
            {wasTakenAway && (
              <DarkText role="alert" kind="strong" color="danger" centered>
                {describeEnding(ended).message}
              </DarkText>
            )}
            <DarkBreakLine venueId={request.venueId} />
            <Place request={request} now={now} />
            <AwayButtons request={request} mine={requests} sparing />
            {request.status !== 'upnext' && <HeadsUpButton onBlack />}
            {isFocused && <Listening />}
          </>
        ) : (
          <NoWait {...whyNoWait()} onLeave={data && (() => navigation.popTo('MyRequests'))} />
        )}
      </ScrollView>
    </SafeAreaView>
  )
}

function NoWait(props: { title: string; message: string; onLeave?(): void }): ReactElement {
  return (
    <>
      <Column role="status" style={styles.place}>
        <DarkText kind="title" centered>
          {props.title}
        </DarkText>
        <DarkText color="dim" centered>
          {props.message}
        </DarkText>
      </Column>
      {props.onLeave && <Button label="See my requests" onPress={props.onLeave} />}
    </>
  )
}

function Place({ request, now }: { request: SongRequest; now: number }): ReactElement {
  const { position, songSnapshot, status, call } = request
  const songTime = describeSongTime(request, now)
  const details = [describeMyWait(request, now), describeLead(request, now)].filter(
    line => line !== null,
  )
  return (
    <Column gap="xl" style={styles.place}>
      <Column gap="xs" role="status">
        {position !== null && (
          <DarkText kind="giant" color="accentText" centered aria-hidden>
            {position}
          </DarkText>
        )}
        <DarkText
          kind={status === 'upnext' ? 'hero' : 'title'}
          color={status === 'upnext' ? 'accentText' : 'dim'}
          centered
        >
          {describePlace(request)}
        </DarkText>
        {status === 'upnext' && (
          <DarkText color="dim" centered>
            {describeCall(call, now)}
          </DarkText>
        )}
        {songTime !== null && (
          <DarkText kind="heading" centered>
            {songTime}
          </DarkText>
        )}
        {details.map(line => (
          <DarkText key={line} color="dim" centered>
            {line}
          </DarkText>
        ))}
      </Column>
      <Column gap="hair">
        <DarkText kind="heading" color="dim" centered numberOfLines={3}>
          {songSnapshot.title}
        </DarkText>
        <DarkText kind="detail" color="dim" centered>
          {describeKey(request.keyChange)}
        </DarkText>
      </Column>
      <CallAnswerButtons request={request} now={now} />
    </Column>
  )
}

/** Keeps the screen on, and says whether that and the call will work. */
function Listening(): ReactElement {
  const screen = useKeepAwake()
  const limit = useAlertLimit()
  const { words, isSound } = describeListening({
    online: useOnline(),
    connected: usePush(push => push.connected),
    switchedOn: useAlertObstacle() !== 'switchedOff',
    soundNeedsTap: usePush(push => push.soundNeedsTap),
  })
  const color = isSound ? 'success' : 'danger'
  return (
    <Column>
      <Row role="status" gap="sm" style={styles.state}>
        <Column style={[styles.dot, { backgroundColor: DARK[color] }]} />
        <DarkText kind="strong" color={color} style={styles.shrink}>
          {words}
        </DarkText>
      </Row>
      <DarkText kind="detail" color={screen === 'keptOn' ? 'dim' : 'accentText'} centered>
        {SCREEN_WORDS[screen]}
      </DarkText>
      <DarkText kind="detail" color="dim" centered>
        {limit}
      </DarkText>
    </Column>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: FIXED.ink },
  header: { justifyContent: 'space-between', padding: SPACE.md },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    alignSelf: 'center',
    gap: SPACE.gutter,
    padding: SPACE.gutter,
  },
  place: { flexGrow: 1, justifyContent: 'center' },
  state: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
})
