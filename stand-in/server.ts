// The real server on an in-memory database, with a clock to set and faults to inject.
import { fileURLToPath } from 'node:url'
import Joi from 'joi'
import { buildApp } from '../src/server/app'
import { createContext, type Context } from '../src/server/db/context'
import { IN_MEMORY, openSqliteStore } from '../src/server/db/sqlite-store'
import type { Store } from '../src/server/db/store'
import type { Api } from '../src/server/http/api'
import { Refusal } from '../src/server/http/refusal'
import { DEFAULT_SETTINGS, type Settings } from '../src/server/common/settings'
import { HOOKS } from '../src/server/wiring'

/** `lose-reply` does the work and then cuts the connection, as a time-out can. */
export type Fault = 'hang' | 'drop' | 'lose-reply' | 'error'

export interface StandIn {
  url: string
  api: Api
  context: Context
  /** Every call so far, as "POST /requests". */
  calls: string[]
  /** Sets the server's clock, as if that much time had passed. It runs on from there. */
  setTime(time: string | number): void
  /** Moves the clock while no time passes, as when it is wrong or is put right. */
  jumpClock(by: number): void
  /** Makes the next `times` calls that match, such as /^POST \/requests/, fail. */
  inject(fault: Fault, calls: RegExp, times?: number): void
  clearFaults(): void
  close(): Promise<void>
}

export interface StandInOptions {
  time?: string
  port?: number
  settings?: Partial<Settings>
  store?: Store
}

const APP_DIR = fileURLToPath(new URL('../dist/app', import.meta.url))

/** Fails any reply that differs from its published schema. */
function checkReplies(api: Api): void {
  api.addHook('preSerialization', async (request, reply, payload) => {
    const schema = (request.routeOptions.schema?.response as Record<number, unknown>)?.[
      reply.statusCode
    ]
    if (Joi.isSchema(schema)) Joi.assert(payload, schema)
    return payload
  })
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  let skew = options.time ? Date.parse(options.time) - Date.now() : 0
  let jumped = 0
  let faults: { fault: Fault; calls: RegExp; times: number }[] = []
  const calls: string[] = []
  const repliesToLose = new WeakSet<object>()

  const store = options.store ?? (await openSqliteStore(IN_MEMORY))
  const settings = { ...DEFAULT_SETTINGS, appDir: APP_DIR, ...options.settings }
  const now = (): number => Date.now() + skew
  const context = createContext(store, settings, HOOKS, { now, elapsed: () => now() - jumped })
  const api = await buildApp(context)
  checkReplies(api)

  api.addHook('onRequest', async (request, reply) => {
    const call = `${request.method} ${request.url}`
    calls.push(call)
    const due = faults.find(candidate => candidate.times > 0 && candidate.calls.test(call))
    if (!due) return
    due.times -= 1
    if (due.fault === 'error') throw new Refusal(500, 'server_error', 'The server had a fault.')
    if (due.fault === 'lose-reply') repliesToLose.add(request)
    else reply.hijack()
    if (due.fault === 'drop') request.raw.destroy()
  })
  api.addHook('onSend', async request => {
    if (repliesToLose.has(request)) request.raw.socket.destroy()
  })

  return {
    url: await api.listen({ host: '127.0.0.1', port: options.port ?? 0 }),
    api,
    context,
    calls,
    setTime: time => void (skew = new Date(time).getTime() - Date.now()),
    jumpClock(by) {
      skew += by
      jumped += by
    },
    inject: (fault, matching, times = 1) => void faults.push({ fault, calls: matching, times }),
    clearFaults: () => void (faults = []),
    async close() {
      const closing = api.close()
      api.server.closeAllConnections()
      await closing
      await store.close()
    },
  }
}
