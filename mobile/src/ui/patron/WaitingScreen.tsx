import { useIsFocused } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Menu from 'lucide-react-native/icons/menu'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { describeKey } from '@domain/key-change'
import type { SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { describeWait } from '@domain/wait'
import { useMyRequests } from '../../api/hooks/my-requests'
import { alertDevice } from '../../platform/alerts'
import { CAN_KEEP_AWAKE, useKeepAwake } from '../../platform/keep-awake'
import { StatusBar } from '../../platform/status-bar'
import { usePush } from '../../push/push-state'
import { describePlace, soonestRequest } from '../../push/wait'
import { useNow } from '../../state/clock'
import { useOnline } from '../../state/connection'
import { describeListening } from '../alerts/alert-wording'
import { AnswerButtons } from '../alerts/AnswerButtons'
import { NIGHT, NightCopy } from '../alerts/NightCopy'
import { useAlertObstacle, useRequestPollInterval } from '../alerts/use-alert-obstacle'
import { Column, Row } from '../kit/Stack'
import { Touchable } from '../kit/Touchable'
import type { ScreenProps } from '../shell/routes'
import { openSideMenu } from '../shell/side-menu-state'
import { FIXED, RADIUS, SIZE, SPACE } from '../tokens'

/** Nearly all black, so that it can stay on through a long wait at little cost to the battery. */
export default function WaitingScreen({ navigation }: ScreenProps<'Waiting'>): ReactElement {
  const { data, error } = useMyRequests(useRequestPollInterval())
  const request = soonestRequest(data ?? [])
  const isFocused = useIsFocused()

  return (
    <SafeAreaView role="main" style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isFocused && request && <StayAwake />}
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
            <Place request={request} />
            <Listening />
          </>
        ) : (
          <Column style={styles.place}>
            <NightCopy kind="title" centered>
              {data ? 'Nothing to wait for' : error ? 'Your place could not be loaded' : 'Loading…'}
            </NightCopy>
            <NightCopy color="dim" centered>
              {!data && error
                ? `${error.message} Listen for your name.`
                : 'When you have asked for a song, your place in the queue shows here.'}
            </NightCopy>
          </Column>
        )}
      </ScrollView>
    </SafeAreaView>
  )
}

function StayAwake(): null {
  useKeepAwake()
  return null
}

function Place({ request }: { request: SongRequest }): ReactElement {
  const now = useNow(15 * SECOND)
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
      {status === 'upnext' && !call?.answer && (
        <Column gap="sm">
          <AnswerButtons requestId={request.id} />
        </Column>
      )}
    </Column>
  )
}

function Listening(): ReactElement {
  const { words, isSound } = describeListening({
    online: useOnline(),
    connected: usePush(push => push.connected),
    switchedOn: useAlertObstacle() !== 'switchedOff',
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
      <NightCopy kind="detail" color="dim" centered>
        {CAN_KEEP_AWAKE
          ? 'This view keeps the screen on.'
          : 'This browser will not keep the screen on, so touch it now and then.'}{' '}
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
