import type { FastifyRequest } from 'fastify'
import { findCaller, type Caller } from '../accounts/tokens'
import type { Context } from '../context'
import type { Api } from './api'
import { createRateLimiter, networkOf, type RateLimit } from './rate-limits'
import { forbidden, signedOut } from './refusal'

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET' || method === 'HEAD'

function limitFor(caller: Caller, request: FastifyRequest): RateLimit {
  if (request.routeOptions.url === '/songbook/import') return 'imports'
  if (caller.role === 'host') return isRead(request) ? 'hostReads' : 'hostWrites'
  return isRead(request) ? 'patronReads' : 'patronWrites'
}

/**
 * Checks the token, the rate and the role before a body is read. A valid token counts against its
 * account alone, so a prankster on the bar's Wi-Fi cannot shut out those who are already in.
 */
export function guardRoutes(api: Api, context: Context): void {
  const spend = createRateLimiter(context.settings.rateLimitScale)

  api.decorateRequest('caller')
  api.addHook('onRequest', async request => {
    const { access, unmetered } = request.routeOptions.config
    if (access === 'public' || request.is404) {
      const isSignIn = !isRead(request) && !request.is404
      if (!unmetered) spend(isSignIn ? 'signIns' : 'strangerCalls', networkOf(request))
      return
    }

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    const caller = token && (await findCaller(context, token))
    if (!caller) {
      spend('strangerCalls', networkOf(request))
      throw signedOut()
    }
    spend(limitFor(caller, request), caller.id)
    if (access === 'host' && caller.role !== 'host') throw forbidden('Only hosts can do that.')
    request.caller = caller
  })
}
