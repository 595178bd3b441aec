// A real OpenID Connect provider on loopback, with a sign-in page that loads nothing from elsewhere.
import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import Provider from 'oidc-provider'
import { onTestFinished, vi } from 'vitest'
import { CALLBACK_PATH } from '../../src/server/common/settings'

const PAGE = `<!doctype html><title>Club ID</title><form>
  <label>Member <input name="member"></label>
  <button>Allow</button><button name="deny" value="1">Deny</button></form>`

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

async function interact(provider, request, response) {
  const query = new URL(request.url, provider.issuer).searchParams
  const finish = result => provider.interactionFinished(request, response, result)
  if (query.has('deny')) return finish({ error: 'access_denied' })
  const accountId = query.get('member')
  if (!accountId) return response.setHeader('content-type', 'text/html').end(PAGE)
  const grant = new provider.Grant({ accountId, clientId: 'karaoke' })
  grant.addOIDCScope('openid')
  return finish({ login: { accountId }, consent: { grantId: await grant.save() } })
}

/**
 * Returns the `federation` setting for the server at `serverUrl`. With `takesOnly`, the provider lists
 * both ways to send the secret and refuses the other, as some real ones do.
 */
export async function startProvider(
  serverUrl,
  clientSecret = 'a secret: with+odd/characters',
  takesOnly?: 'basic' | 'post',
) {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  onTestFinished(() => void listener.close().closeAllConnections())

  const issuer = `http://127.0.0.1:${listener.address().port}`
  const secretsSentBy = []
  const redirectUri = serverUrl + CALLBACK_PATH
  // It warns that its memory store is for development, which is what a test wants.
  const warnings = vi.spyOn(console, 'warn').mockImplementation(() => undefined)
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: 'karaoke',
        redirect_uris: [redirectUri],
        ...(clientSecret
          ? { client_secret: clientSecret }
          : { token_endpoint_auth_method: 'none' }),
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
    // Each member's name is an email address too, to show that accounts are not joined by it.
    claims: { openid: ['sub', 'email'] },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, email: sub }) }),
  })
  warnings.mockRestore()
  provider.use(async (context, next) => {
    if (context.path !== '/token') return next()
    const way = context.headers.authorization ? 'basic' : 'post'
    secretsSentBy.push(way)
    if (way === (takesOnly ?? way)) return next()
    context.status = 401
    context.body = { error: 'invalid_client' }
  })
  const answer = provider.callback()
  listener.on('request', (request, response) =>
    request.url.startsWith('/interaction/')
      ? interact(provider, request, response)
      : answer(request, response),
  )
  return {
    providerName: 'Club ID',
    issuer,
    clientId: 'karaoke',
    clientSecret,
    redirectUri,
    secretsSentBy,
  }
}

/** Goes through the provider's pages as a browser would. Returns the URL of our callback. */
export async function visitProvider(url, query, cookies = new Map()) {
  while (!url.includes(`${CALLBACK_PATH}?`)) {
    const reply = await fetch(url.includes('/interaction/') ? `${url}?${query}` : url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    })
    for (const cookie of reply.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0])
    }
    url = new URL(reply.headers.get('location')!, url).href
  }
  return url
}
