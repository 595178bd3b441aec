import type { FastifyRequest } from 'fastify'
import { deviceKeyOf } from '../accounts/cookies'
import { accountKnownOn } from '../accounts/known-devices'
import { findCaller, type Caller } from '../accounts/tokens'
import type { Context } from '../context'
import type { Api } from './api'
import { createRateLimiter, networkOf, type RateLimit } from './rate-limits'
import { forbidden, signedOut } from './refusal'

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET' || method === 'HEAD'

export const bearerTokenOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1]

const PUBLIC_LIMITS: Record<string, RateLimit> = {
  '/auth/guest': 'joins',
  '/auth/signup': 'joins',
  '/auth/resume': 'strangerCalls',
}

const publicLimitFor = (request: FastifyRequest): RateLimit =>
  isRead(request) || request.is404
    ? 'strangerCalls'
    : (PUBLIC_LIMITS[request.routeOptions.url!] ?? 'signIns')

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

  async function spendInPublic(request: FastifyRequest): Promise<void> {
    const limit = publicLimitFor(request)
    try {
      spend(limit, networkOf(request))
    } catch (tooFast) {
      const deviceKey = limit === 'signIns' && deviceKeyOf(request)
      const userId = deviceKey && (await accountKnownOn(context.db, deviceKey))
      if (!userId) throw tooFast
      spend('returningSignIns', userId)
    }
  }

  api.decorateRequest('caller')
  api.addHook('onRequest', async request => {
    const { access, unmetered } = request.routeOptions.config
    if (access === 'public' || request.is404) {
      if (!unmetered) await spendInPublic(request)
      return
    }

    const token = bearerTokenOf(request)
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
