import { randomUUID } from 'node:crypto'
import { WebSocket } from 'ws'
import { fetchMyRequests } from '@app/requests/api'
import { AlertPresenter } from '@app/alerts/alert-presenter'
import { PocketRing } from '@app/alerts/pocket/pocket-ring'
import { createSocketPushService } from '@app/alerts/push-service'
import { startFaultyProxy } from './faulty-proxy'
import { fakePocketPlayer } from './pocket-player'
import { clientFor } from './scene'

/**
 * A waiting singer's phone: the app's own push service and alert presenter, behind a faulty proxy.
 * One that is `pocketed` is out of sight with no notifications, and has only the pocket ring.
 */
export async function startSingerDevice(
  server,
  person,
  { pocketed = false, inFront = !pocketed, granted = !pocketed } = {},
) {
  const network = await startFaultyProxy(server)
  const http = clientFor(network, person.token)
  const device = {
    network,
    inFront,
    player: pocketed ? fakePocketPlayer() : null,
    events: [],
    downs: [],
    /** Each alert that sounded, with `at`. */
    raised: [],
    showing: [],
    calls: () => device.raised.filter(({ kind }) => kind === 'call'),
  }

  const push = createSocketPushService({
    serverUrl: network.url,
    credential: { token: person.token },
    http,
    openSocket: url => new WebSocket(url),
    onDown: reason => device.downs.push(reason),
    requestPermission: async () => (granted ? 'granted' : 'denied'),
    describeDevice: async () => ({ pushId: randomUUID(), platform: 'android' }),
  })
  const pocket = new PocketRing({
    openPlayer: device.player?.open,
    isInFront: () => device.inFront,
    isConnected: () => push.connection.isReady,
    readCard: () => ({ title: 'Waiting', body: '' }),
    saveResult: () => undefined,
    onChange: () => push.connection.listen({ canAlert: pocket.canAlert }),
  })
  const presenter = new AlertPresenter({
    memory: { sounded: [], closed: [] },
    saveMemory: () => undefined,
    now: () => server.context?.now() ?? Date.now(),
    isSwitchedOn: () => true,
    isInFront: () => device.inFront,
    async raise(alert) {
      if (pocketed && !(alert.kind === 'call' && (await pocket.ring()))) return false
      device.raised.push({ ...alert, at: performance.now() })
      return granted || pocketed
    },
    withdraw: () => undefined,
    show: alerts => (device.showing = alerts),
    acknowledge: push.acknowledge,
  })

  let latestFetch = 0
  push.onMessage(async event => {
    device.events.push(event)
    presenter.onEvent(event)
    const thisFetch = ++latestFetch
    const requests = await fetchMyRequests(http).catch(() => null)
    if (requests && thisFetch === latestFetch) presenter.onRequests(requests)
  })
  await new Promise(ready => {
    push.onMessage(ready)
    push.connection.listen({ urgent: true, canAlert: inFront || granted })
    if (pocketed) pocket.start()
    push.connection.connect()
  })

  return Object.assign(device, {
    push,
    presenter,
    close() {
      pocket.stop()
      push.connection.stop()
      network.close()
    },
  })
}
