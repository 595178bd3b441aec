import { useIsFocused } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Menu from 'lucide-react-native/icons/menu'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { describeKey } from '@domain/key-change'
import type { SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { finishedRequests } from '@domain/queue'
import { describeWait } from '@domain/wait'
import { useMyRequests } from '../../api/hooks/my-requests'
import { alertDevice } from '../../platform/alerts'
import { useKeepAwake } from '../../platform/keep-awake'
import { StatusBar } from '../../platform/status-bar'
import { usePush } from '../../push/push-state'
import { describePlace, soonestRequest } from '../../push/wait'
import { useNow } from '../../state/clock'
import { useOnline } from '../../state/connection'
import {
  describeCall,
  describeEnding,
  describeListening,
  SCREEN_WORDS,
} from '../alerts/alert-wording'
import { CallAnswerButtons } from '../alerts/AnswerButtons'
import { NIGHT, NightCopy } from '../alerts/NightCopy'
import { useAlertObstacle, useRequestPollInterval } from '../alerts/use-alert-obstacle'
import { Button } from '../kit/Button'
import { Column, Row } from '../kit/Stack'
import { Touchable } from '../kit/Touchable'
import type { ScreenProps } from '../shell/routes'
import { openSideMenu } from '../shell/side-menu-state'
import { FIXED, RADIUS, SIZE, SPACE } from '../tokens'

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

  // With a second request waiting, the view would otherwise change songs without a word.
  const [awaitedIds] = useState(() => new Set<string>())
  if (request) awaitedIds.add(request.id)
  const wasTakenAway =
    ended && awaitedIds.has(ended.id) && ended.status !== 'sung' && ended.cancelledBy !== 'patron'

  function whyNoWait(): { title: string; message: string } {
    if (requests.some(({ status }) => status === 'upnext')) return CALLED_AT_CLOSE
    if (ended) return describeEnding(ended)
    if (!data && error) {
      return {
        title: 'Your place could not be loaded',
        message: `${error.message} Listen for your name.`,
      }
    }
    if (!data) return { title: 'Loading…', message: '' }
    return awaitedIds.size > 0 ? NIGHT_GONE : NOTHING_ASKED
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
          <ChevronLeft color={NIGHT.dim} />
        </Touchable>
        <NightCopy kind="section" color="dim" role="heading" aria-level={1}>
          Waiting view
        </NightCopy>
        <Touchable aria-label="Menu" onPress={openSideMenu} style={styles.iconButton}>
          <Menu color={NIGHT.dim} />
        </Touchable>
      </Row>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        {request ? (
          <>
            {wasTakenAway && (
              <NightCopy role="alert" kind="strong" color="danger" centered>
                {describeEnding(ended).message}
              </NightCopy>
            )}
            <Place request={request} now={now} />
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
        <NightCopy kind="title" centered>
          {props.title}
        </NightCopy>
        <NightCopy color="dim" centered>
          {props.message}
        </NightCopy>
      </Column>
      {props.onLeave && <Button label="See my requests" onPress={props.onLeave} />}
    </>
  )
}

function Place({ request, now }: { request: SongRequest; now: number }): ReactElement {
  const { position, expectedAt, songSnapshot, status, call } = request
  return (
    <Column gap="xl" style={styles.place}>
      <Column gap="xs" role="status">
        {position !== null && (
          <NightCopy kind="giant" color="accentText" centered aria-hidden>
            {position}
          </NightCopy>
        )}
        <NightCopy
          kind={status === 'upnext' ? 'hero' : 'title'}
          color={status === 'upnext' ? 'accentText' : 'dim'}
          centered
        >
          {describePlace(request)}
        </NightCopy>
        {status === 'upnext' && (
          <NightCopy color="dim" centered>
            {describeCall(call, now)}
          </NightCopy>
        )}
        {expectedAt !== null && (
          <NightCopy color="dim" centered>
            {describeWait(request, now)}
          </NightCopy>
        )}
      </Column>
      <Column gap="hair">
        <NightCopy kind="heading" color="dim" centered numberOfLines={3}>
          {songSnapshot.title}
        </NightCopy>
        <NightCopy kind="detail" color="dim" centered>
          {describeKey(request.keyChange)}
        </NightCopy>
      </Column>
      <CallAnswerButtons request={request} now={now} />
    </Column>
  )
}

/** Keeps the screen on, and says whether that and the call will work. */
function Listening(): ReactElement {
  const screen = useKeepAwake()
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
        <Column style={[styles.dot, { backgroundColor: NIGHT[color] }]} />
        <NightCopy kind="strong" color={color} style={styles.shrink}>
          {words}
        </NightCopy>
      </Row>
      <NightCopy kind="detail" color={screen === 'keptOn' ? 'dim' : 'accentText'} centered>
        {SCREEN_WORDS[screen]}
      </NightCopy>
      <NightCopy kind="detail" color="dim" centered>
        {alertDevice.limit}
      </NightCopy>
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
