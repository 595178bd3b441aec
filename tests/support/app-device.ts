// The app without its screens: its own account, client, cache and live connection, on a fake phone.
import { QueryClientProvider, QueryObserver } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import { createElement } from 'react'
import { renderToString } from 'react-dom/server'
import { onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'

const APP = '../../mobile/src'
const nothing = async () => undefined

/** What outlasts a restart of the app. */
export const newPhone = (server, person) => ({
  files: new Map(),
  secret:
    person && JSON.stringify({ serverUrl: server.url, token: person.token, user: person.user }),
  /** Awaited between reading a file and handing it over. */
  slowRead: nothing,
})

function fakePlatform(server, phone, sockets) {
  vi.doMock('react-native', () => ({
    AppState: { currentState: 'active', addEventListener: () => ({ remove: nothing }) },
    Platform: { OS: 'android' },
  }))
  const modules = {
    'platform/alerts': { alertDevice: new Proxy({}, { get: () => nothing }) },
    'platform/files': {},
    'platform/keychain': {
      keychain: { read: async () => phone.secret, write: async text => (phone.secret = text) },
    },
    'platform/network': { watchNetwork: () => nothing },
    'platform/server-address': { DEFAULT_SERVER_URL: server.url },
    'platform/storage': {
      storage: {
        async getItem(key) {
          const text = phone.files.get(key) ?? null
          await phone.slowRead(key)
          return text
        },
        setItem: async (key, text) => void phone.files.set(key, text),
        removeItem: async key => void phone.files.delete(key),
        keys: async () => [...phone.files.keys()],
      },
    },
    'api/live/open-socket': { openSocket: url => sockets[sockets.push(new WebSocket(url)) - 1] },
  }
  for (const [path, exports] of Object.entries(modules)) vi.doMock(`${APP}/${path}`, () => exports)
}

const MODULES = [
  'api/current-account',
  'api/online',
  'api/client',
  'api/query-client',
  'api/watch-connection',
  'alerts/listening',
  'songbook/favourites',
  ...[
    'account',
    'alerts',
    'night',
    'plans',
    'queue',
    'queue/away',
    'requests',
    'requests/away',
    'songbook',
    'songbook/manage',
    'stage',
    'venues',
    'venues/finder',
    'venues/manage',
  ].map(feature => `${feature}/hooks`),
]

/**
 * Starts the app as `index.js` and `App.tsx` do, and gives everything that its modules export.
 * The query library polls nothing in Node, so only events and the clock keep this app fresh.
 */
export async function startApp(server, phone) {
  const sockets = []
  vi.resetModules()
  fakePlatform(server, phone, sockets)
  const app = {}
  for (const path of MODULES) Object.assign(app, await import(`${APP}/${path}.ts`))
  const { queryClient } = app

  app.startListening()
  await app.restoreAccount()
  const [stopStoring, restored] = persistQueryClient({
    queryClient,
    ...app.storedQueriesIn(app.accountStorage()),
  })
  const stops = [stopStoring, app.watchConnection()]
  function quit() {
    for (const stop of stops) stop()
    app.useAccount.setState({ token: null, user: null, serverUrl: 'closed' })
  }
  onTestFinished(quit)

  return {
    ...app,
    restored,
    quit,
    dropSocket: () => sockets.at(-1)?.terminate(),
    /** Keeps a query on screen from now on. */
    show(query) {
      stops.push(new QueryObserver(queryClient, query).subscribe(nothing))
    },
    /** What a hook gives a screen that is drawn now. */
    draw(useHook) {
      let result
      const Screen = () => void (result = useHook())
      renderToString(
        createElement(QueryClientProvider, { client: queryClient }, createElement(Screen)),
      )
      return result
    },
  }
}
