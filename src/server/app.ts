import cookies from '@fastify/cookie'
import Fastify, { type FastifyServerOptions } from 'fastify'
import { MINUTE } from '@domain/time'
import * as accounts from './accounts'
import type { Settings } from './common/settings'
import * as connect from './connect'
import type { Context } from './db/context'
import { UNMETERED, type Api } from './http/api'
import { BODY_LIMIT, parseBodies } from './http/bodies'
import { serveBrowserApp } from './http/browser-app'
import { answerErrors, answersBeforeRouting } from './http/errors'
import { finishReplies } from './http/replies'
import { addRoutes } from './http/routes'
import { applySchemas } from './http/schemas'
import { refuseClashes, subPathOf, withoutSubPath } from './http/sub-path'
import { budgetTransfers } from './http/transfers'
import { limitWritesAtOnce } from './http/writes-at-once'
import { serveEvents } from './live/hub'
import * as night from './night'
import * as openkj from './openkj'
import * as songbook from './songbook'
import * as venues from './venues'
import { keepSweeping } from './wiring'

/**
 * Logs name what they keep. A URL can hold a position, a stage key or a sign-in code, so the route's
 * pattern stands in for it, and an error's other fields can hold the row or the body that failed.
 */
const loggerOptions = (level: Settings['logLevel']): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    req: request => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
  },
})

export async function buildApp(context: Context): Promise<Api> {
  const { settings } = context
  const subPath = subPathOf(settings.publicUrl)
  const api: Api = Fastify({
    rewriteUrl: ({ url = '' }) => withoutSubPath(url, subPath),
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
  })
  api.server.maxConnections = settings.maxConnections

  refuseClashes(api, subPath)
  finishReplies(api, context.now)
  answerErrors(api)
  accounts.guardRoutes(api, context)
  budgetTransfers(api)
  limitWritesAtOnce(api)
  parseBodies(api)
  await applySchemas(api)
  if (settings.appDir) await serveBrowserApp(api, settings.appDir)

  connect.serveShortAddresses(api)
  await api.register(cookies)
  await serveEvents(api, context)
  venues.watchClock(api, context)
  keepSweeping(api, context)

  // This does not compile while an endpoint has no route.
  await addRoutes(api, context, {
    'GET /health': {
      ...UNMETERED,
      summary: 'Is the server ready, and its database?',
      async handle() {
        if (api.damage) throw api.damage
        await context.store.check()
      },
    },
    ...accounts.signInRoutes(context),
    ...accounts.federatedRoutes(context),
    ...accounts.profileRoutes(context),
    ...accounts.planRoutes(context),
    ...venues.venueRoutes(context),
    ...venues.hoursRoutes(context),
    ...venues.helperRoutes(context),
    ...venues.townRoutes(context),
    ...connect.addressRoutes(context),
    ...connect.posterRoutes(context),
    ...connect.phoneCheckRoutes(context),
    ...songbook.bookRoutes(context),
    ...songbook.songRoutes(context),
    ...songbook.importRoutes(context),
    ...songbook.favouriteRoutes(context),
    ...songbook.hiddenListRoutes(context),
    ...songbook.tidyRoutes(context),
    ...songbook.uploadRoutes(context),
    ...songbook.highlightRoutes(context),
    ...songbook.wishRoutes(context),
    ...night.sessionRoutes(context),
    ...night.requestRoutes(context),
    ...night.partnerRoutes(context),
    ...night.queueRoutes(context),
    ...night.awayRoutes(context),
    ...night.rotationRoutes(context),
    ...night.moderationRoutes(context),
    ...night.callRoutes(context),
    ...night.pastNightRoutes(context),
    ...night.stageRoutes(context),
    ...night.stageLinkRoutes(context),
    ...openkj.hostRoutes(context),
    ...openkj.protocolRoute(context),
  })
  return api
}
