// Safari clears a site's storage after seven days of use without a visit, but not these cookies.
import type { CookieSerializeOptions } from '@fastify/cookie'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { DEVICE_KEY_HEADER, type DeviceSignIn, type SignIn } from '@domain/account'
import { SECOND } from '@domain/time'
import type { Context } from '../context'
import { DEVICE_LIFETIME, rememberDevice } from './known-devices'

const DEVICE_COOKIE = 'karaoke-device'
const GUEST_COOKIE = 'karaoke-guest'

const OPTIONS: CookieSerializeOptions = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  // A browser drops a Secure cookie that comes over plain HTTP.
  secure: 'auto',
  maxAge: DEVICE_LIFETIME / SECOND,
}

/**
 * SameSite lets in pages on other ports and subdomains. Those cannot send JSON without the leave of
 * a preflight, which this server never gives.
 */
function cookieOf(request: FastifyRequest, name: string): string | undefined {
  const { cookie, 'content-type': type } = request.headers
  return cookie && /^application\/json *(;|$)/i.test(type ?? '')
    ? request.server.parseCookie(cookie)[name]
    : undefined
}

const isKey = (value: unknown): value is string =>
  typeof value === 'string' && /^[\w-]{43}$/.test(value)

export const deviceKeyOf = (request: FastifyRequest): string | undefined =>
  [request.headers[DEVICE_KEY_HEADER], cookieOf(request, DEVICE_COOKIE)].find(isKey)

export const guestTokenOf = (request: FastifyRequest): string | undefined =>
  cookieOf(request, GUEST_COOKIE)

/** Ties a sign-in to the calling device. A guest's cookie is their token, and so ends with it. */
export async function keepOnDevice(
  context: Context,
  reply: FastifyReply,
  { token, user }: SignIn,
): Promise<DeviceSignIn> {
  const deviceKey = await context.command(command =>
    rememberDevice(command, { userId: user.id, token }, deviceKeyOf(reply.request)),
  )
  reply.setCookie(DEVICE_COOKIE, deviceKey, OPTIONS)
  if (user.signInMethod === 'guest') reply.setCookie(GUEST_COOKIE, token, OPTIONS)
  else reply.clearCookie(GUEST_COOKIE, OPTIONS)
  return { token, user, deviceKey }
}
