import { QueryObserver } from '@tanstack/react-query'
import { AppState, Platform } from 'react-native'
import { isStaff } from '@domain/helper'
import type { Device } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import type { SongRequest } from '@domain/request'
import { MINUTE, SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { accountStorage, useAccount } from '@app/api/current-account'
import { useWatched } from '@app/api/live/follow-queries'
import { openSocket } from '@app/api/live/open-socket'
import { refresh, refreshAfter } from '@app/api/live/refresh'
import { isOnline, useConnection } from '@app/api/online'
import { queryClient } from '@app/api/query-client'
import { serverNow } from '@app/lib/clock'
import { log } from '@app/lib/log'
import { newId } from '@app/lib/new-id'
import type { Alert, AlertKind } from '@app/platform/alert-device'
import { alertDevice } from '@app/platform/alerts'
import { storage } from '@app/platform/storage'
import { myRequestsQuery } from '@app/requests/hooks'
import { requestKeys } from '@app/requests/keys'
import { AlertPresenter, type AlertMemory } from './alert-presenter'
import { usePush } from './hooks'
import { createSocketPushService, type SocketPushService } from './push-service'
import { planWait, soonestRequest, useToldTimes } from './wait'

/** Some networks let no WebSocket through. The call is then found by asking. */
const ASK_EVERY = 5 * SECOND
/** A singer who has had no server for this long has gone home. */
const GIVE_UP_AFTER = 30 * MINUTE

const isInFront = (): boolean => AppState.currentState === 'active'
const isSwitchedOn = (): boolean => useAccount.getState().user?.pushEnabled ?? false

const showTimes = ({ told = {} }: AlertMemory): void => useToldTimes.setState(told, true)

const logFailure = (error: unknown): false => {
  log(`Alerts: ${String(error)}`)
  return false
}

export const readPermission = (): Promise<unknown> =>
  alertDevice.readPermission().then(permission => usePush.setState({ permission }), logFailure)

/** Resolves to whether someone who is not looking could notice the alert. */
async function raise(alert: Alert): Promise<boolean> {
  const { pocket } = usePush.getState()
  const raising = alertDevice.raise(alert, { isSilent: pocket?.isPlaying }).catch(logFailure)
  return (alert.kind === 'call' && (await pocket?.ring())) || raising
}

function withdraw(kind: AlertKind): void {
  if (kind === 'call') usePush.getState().pocket?.stopRinging()
  void alertDevice.withdraw(kind).catch(logFailure)
}

/** Everything that listens for one signed-in account: its connection, its requests and its alerts. */
export class AccountListener {
  readonly push: SocketPushService
  readonly presenter: AlertPresenter
  private readonly stops: (() => void)[]
  private requests: SongRequest[] = []
  private heardAt = Date.now()
  private registered = false
  private shownWait = ''
  private stopped = false

  constructor(serverUrl: string, token: string, memory: AlertMemory) {
    this.push = createSocketPushService({
      serverUrl,
      credential: { token },
      http,
      openSocket,
      describeDevice,
      requestPermission: alertDevice.requestPermission,
      onDown: reason => this.noteDown(reason),
    })
    showTimes(memory)
    this.presenter = new AlertPresenter({
      memory,
      saveMemory: changed => {
        showTimes(changed)
        saveAlertMemory(changed)
      },
      headsUpAt: () => useAccount.getState().user?.headsUpAt,
      now: serverNow,
      isSwitchedOn,
      isInFront,
      raise,
      withdraw,
      show: alerts => usePush.setState({ alerts }),
      acknowledge: this.push.acknowledge,
    })

    const asking = setInterval(() => this.tick(), ASK_EVERY)
    const appState = AppState.addEventListener('change', () => this.noteAppState())
    this.stops = [
      () => clearInterval(asking),
      () => appState.remove(),
      this.push.onMessage(event => this.onEvent(event)),
      this.watchRequests(),
      usePush.subscribe(() => this.update()),
      useWatched.subscribe(() => this.update()),
      useAccount.subscribe(({ user }, before) => {
        if (user && user.headsUpAt !== before.user?.headsUpAt) refresh(requestKeys.myRequests)
        if (user?.pushEnabled === before.user?.pushEnabled || !user) return
        this.update()
        // A new connection is sent the calls and messages that came while alerts were off.
        if (user.pushEnabled) this.push.connection.connect()
        else this.presenter.clear()
      }),
      useConnection.subscribe((now, before) => {
        if (now.hasNetwork && !before.hasNetwork) this.push.connection.connect()
        else if (isOnline(now) !== isOnline(before)) this.push.connection.check()
      }),
    ]
    void readPermission()
    this.update()
    this.push.connection.connect()
  }

  stop(): void {
    for (const stop of this.stops) stop()
    this.stopped = true
    this.push.connection.stop()
    this.presenter.clear()
    usePush.setState({ connected: false, awaited: undefined })
    void alertDevice.showWait(null).catch(logFailure)
  }

  private onEvent(event: LiveEvent): void {
    this.presenter.onEvent(event)
    // At once, which drops a fetch from before the call.
    if (event.type === 'upnext')
      void queryClient.invalidateQueries({ queryKey: requestKeys.myRequests })
    else refreshAfter(event)
    if (event.type !== 'ready') return
    log('Live events connected')
    usePush.setState({ connected: true })
    if (!this.registered) this.push.register().then(() => (this.registered = true), logFailure)
  }

  private noteDown(reason: string): void {
    if (usePush.getState().connected) {
      log(`Live events lost: ${reason}`)
      this.heardAt = Date.now()
      usePush.setState({ connected: false })
    }
    // If the token is gone, the 401 signs this device out.
    if (reason === 'refused') refresh(requestKeys.myRequests)
  }

  private noteAppState(): void {
    this.update()
    if (!isInFront()) return
    void readPermission()
    this.push.connection.check()
    this.presenter.followClock()
    this.presenter.cameToFront()
  }

  /** Only a list that was just fetched counts. One from the disk could bring back an old call. */
  private watchRequests(): () => void {
    const observer = new QueryObserver(queryClient, myRequestsQuery)
    const stopObserving = observer.subscribe(() => undefined)
    const stopHearing = queryClient.getQueryCache().subscribe(change => {
      if (change.type !== 'updated' || change.query !== observer.getCurrentQuery()) return
      if (change.action.type !== 'success' || change.action.manual) return
      this.requests = change.action.data as SongRequest[]
      this.heardAt = Date.now()
      this.presenter.onRequests(this.requests)
      this.update()
    })
    return () => {
      stopObserving()
      stopHearing()
    }
  }

  private tick(): void {
    const { connected, awaited } = usePush.getState()
    if (awaited && !connected) refresh(requestKeys.myRequests)
    this.presenter.followClock()
    this.update()
  }

  /** Brings the server and the system up to date with this device's state. */
  private update(): void {
    if (this.stopped) return
    const { permission, connected, awaited, pocket, pocketState } = usePush.getState()
    const hasGivenUp = !connected && Date.now() - this.heardAt > GIVE_UP_AFTER
    const request = hasGivenUp ? undefined : soonestRequest(this.requests, serverNow())
    // This comes straight back here, through the subscription.
    if (awaited !== request) return usePush.setState({ awaited: request })

    const canNotify = isSwitchedOn() && permission === 'granted'
    const canAlert = canNotify || (isSwitchedOn() && (isInFront() || Boolean(pocket?.canAlert)))
    this.push.connection.listen({
      urgent: Boolean(request) || (isStaff(useAccount.getState().user) && isInFront()),
      canAlert,
      outOfReach: (!canAlert && pocketState.playback !== 'off') || undefined,
      ...useWatched.getState(),
    })

    const wait = request && canNotify ? planWait(request, connected, serverNow()) : null
    const shown = JSON.stringify([wait, isInFront()])
    if (shown !== this.shownWait) void alertDevice.showWait(wait).catch(logFailure)
    this.shownWait = shown
  }
}

const PUSH_ID = 'push-id'
const MEMORY = 'alerts'

export async function describeDevice(): Promise<Device> {
  const pushId = (await storage.getItem(PUSH_ID)) ?? newId()
  await storage.setItem(PUSH_ID, pushId)
  return { pushId, platform: Platform.OS }
}

/** Storage that fails costs at most a second ring, so it must not stop the alerts. */
export async function loadAlertMemory(): Promise<AlertMemory> {
  const stored = await accountStorage()
    .getItem(MEMORY)
    .catch(() => null)
  return stored ? (JSON.parse(stored) as AlertMemory) : { sounded: [], closed: [] }
}

const saveAlertMemory = (memory: AlertMemory): void =>
  void accountStorage()
    .setItem(MEMORY, JSON.stringify(memory))
    .catch(() => undefined)
