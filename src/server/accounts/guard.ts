import type { FastifyRequest } from 'fastify'
import type { Context } from '../db/context'
import type { Api } from '../http/api'
import { createRateLimiter, networkOf, type RateLimit } from '../http/rate-limits'
import { forbidden, signedOut } from '../http/refusal'
import { accountKnownOn, deviceKeyOf } from './devices'
import { findCaller, type Caller } from './tokens'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller
  }
}

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET' || method === 'HEAD'

export const bearerTokenOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1]

/** A host, or a helper somewhere. Whether they may act at one venue is for `may` to say. */
export const isStaff = ({ role, helpsAt }: Caller): boolean => role === 'host' || helpsAt !== null

function usualLimit(request: FastifyRequest, caller?: Caller): RateLimit {
  if (!caller) return isRead(request) || request.is404 ? 'strangers' : 'signIns'
  if (isStaff(caller)) return isRead(request) ? 'hostReads' : 'hostWrites'
  return isRead(request) ? 'patronReads' : 'patronWrites'
}

/**
 * Checks the token, the rate and the role before a body is read. A valid token counts against its
 * account alone, so a prankster on the bar's Wi-Fi cannot shut out those who are already in.
 */
export function guardRoutes(api: Api, context: Context): void {
  const spend = createRateLimiter(context.settings.rateLimitScale)

  async function spendInPublic(request: FastifyRequest, limit: RateLimit): Promise<void> {
    try {
      spend(limit, request.sender)
    } catch (tooFast) {
      const deviceKey = limit === 'signIns' && deviceKeyOf(request)
      const userId = deviceKey && (await accountKnownOn(context.db, deviceKey))
      if (!userId) throw tooFast
      spend('returningSignIns', userId)
    }
  }

  api.decorateRequest('caller').decorateRequest('sender', '')
  api.addHook('onRequest', async request => {
    const { access, rateLimit } = request.routeOptions.config
    if (access === 'public' || request.is404) {
      request.sender = networkOf(request)
      if (rateLimit !== 'none') await spendInPublic(request, rateLimit ?? usualLimit(request))
      return
    }

    const token = bearerTokenOf(request)
    const caller = token && (await findCaller(context, token))
    if (!caller) {
      spend('strangers', networkOf(request))
      throw signedOut()
    }
    if (rateLimit !== 'none') spend(rateLimit ?? usualLimit(request, caller), caller.id)
    if (access === 'host' && caller.role !== 'host') throw forbidden('Only hosts can do that.')
    if (access === 'staff' && !isStaff(caller))
      throw forbidden('Only hosts and their helpers can do that.')
    request.caller = caller
    request.sender = caller.id
  })
}
