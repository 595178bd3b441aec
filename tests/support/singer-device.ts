import { randomUUID } from 'node:crypto'
import { WebSocket } from 'ws'
import { fetchMyRequests } from '@app/requests/api'
import { AlertPresenter } from '@app/alerts/alert-presenter'
import { createSocketPushService } from '@app/alerts/push-service'
import { startFaultyProxy } from './faulty-proxy'
import { clientFor } from './scene'

/** A waiting singer's phone: the app's own push service and alert presenter, behind a faulty proxy. */
export async function startSingerDevice(server, person, { inFront = true, granted = true } = {}) {
  const network = await startFaultyProxy(server)
  const http = clientFor(network, person.token)
  const device = {
    network,
    inFront,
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
  const presenter = new AlertPresenter({
    memory: { sounded: [], closed: [] },
    saveMemory: () => undefined,
    now: () => server.context?.now() ?? Date.now(),
    isSwitchedOn: () => true,
    isInFront: () => device.inFront,
    async raise(alert) {
      device.raised.push({ ...alert, at: performance.now() })
      return granted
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
    push.connection.connect()
  })

  return Object.assign(device, {
    push,
    presenter,
    close() {
      push.connection.stop()
      network.close()
    },
  })
}
