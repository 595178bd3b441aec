import Fastify from 'fastify'
import { MINUTE } from '@domain/time'
import type { Context } from './context'
import { FEATURES } from './features'
import { guardRoutes } from './http/access'
import { DONE, doneReply, UNMETERED, type Api, type JoiProvider } from './http/api'
import { BODY_LIMIT, parseBodies } from './http/bodies'
import { serveBrowserApp } from './http/browser-app'
import { answerErrors, answersBeforeRouting } from './http/errors'
import { loggerOptions } from './http/logging'
import { finishReplies } from './http/replies'
import { applySchemas } from './http/schemas'
import { budgetTransfers } from './http/transfers'
import { limitWritesAtOnce } from './http/writes-at-once'

export async function buildApp(context: Context): Promise<Api> {
  const { settings } = context
  const api: Api = Fastify({
    https: settings.tls,
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    bodyLimit: BODY_LIMIT,
    // Long enough to upload a songbook on a poor connection.
    requestTimeout: 3 * MINUTE,
    // A proxy must be the one to close an idle connection, or a call can cross our close and get
    // a 502. Caddy keeps one for 2 minutes.
    keepAliveTimeout: 2.5 * MINUTE,
    // The store stays open until the last call is answered, so there is no need to turn one away.
    return503OnClosing: false,
    logger: loggerOptions(settings.logLevel),
    ...answersBeforeRouting(context.now),
  }).withTypeProvider<JoiProvider>()
  api.server.maxConnections = settings.maxConnections

  finishReplies(api, context.now)
  answerErrors(api)
  guardRoutes(api, context)
  budgetTransfers(api)
  limitWritesAtOnce(api)
  parseBodies(api)
  await applySchemas(api)
  if (settings.appDir) await serveBrowserApp(api, settings.appDir)

  api.get(
    '/health',
    {
      config: UNMETERED,
      schema: { summary: 'Is the server ready, and its database?', response: { 200: doneReply } },
    },
    async () => {
      if (api.damage) throw api.damage
      await context.store.check()
      return DONE
    },
  )

  for (const addRoutes of FEATURES) await addRoutes(api, context)

  return api
}
