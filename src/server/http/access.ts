import { findCaller } from '../accounts/tokens'
import type { Context } from '../context'
import type { Api } from './api'
import { forbidden, signedOut } from './refusal'

/** Checks the token and the role before a body is read. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('caller')
  api.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config
    if (access === 'public' || request.is404) return
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    const caller = token && (await findCaller(context, token))
    if (!caller) throw signedOut()
    if (access === 'host' && caller.role !== 'host') throw forbidden('Only hosts can do that.')
    request.caller = caller
  })
}
