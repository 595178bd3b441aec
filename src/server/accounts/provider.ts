// The OpenID Connect client: code flow with PKCE, state and nonce.
import * as oidc from 'openid-client'
import { isSafeIssuer, type Federation } from '../common/settings'
import type { SignInFlowRow } from './tables'

/** Under the app's own time-out, so that a slow provider is not taken for a lost server. */
const TIMEOUT_SECONDS = 7

export type FlowChecks = Pick<SignInFlowRow, 'nonce' | 'codeVerifier'> & { state: string }

export interface Identity {
  issuer: string
  subject: string
}

/** The providers that list the secret in the body as a way, and yet refused it from us. */
const needsBasic = new WeakSet<Federation>()

/**
 * The secret goes in the body where that is listed, since Google refuses Basic's encoding of `-` and
 * `.`. Basic is the standard's default, and a provider that lists no methods means it.
 */
const authenticateWith =
  (federation: Federation, secret: string): oidc.ClientAuth =>
  (provider, ...rest) => {
    const methods = provider.token_endpoint_auth_methods_supported
    const inBody = methods?.includes('client_secret_post') && !needsBasic.has(federation)
    return (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(provider, ...rest)
  }

const discovered = new WeakMap<Federation, oidc.Configuration>()

/** Asked for at the first sign-in, so that the server starts while the provider is down. */
async function discover(federation: Federation): Promise<oidc.Configuration> {
  const { clientId, clientSecret } = federation
  const issuer = new URL(federation.issuer)
  const onLoopback = issuer.protocol === 'http:' && isSafeIssuer(issuer)
  const configuration =
    discovered.get(federation) ??
    (await oidc.discovery(
      issuer,
      clientId,
      undefined,
      clientSecret === null ? oidc.None() : authenticateWith(federation, clientSecret),
      { timeout: TIMEOUT_SECONDS, execute: onLoopback ? [oidc.allowInsecureRequests] : [] },
    ))
  discovered.set(federation, configuration)
  return configuration
}

/** Every provider must take `login`, and many refuse `select_account`. Google documents only that. */
function promptToChoose({ issuer, prompt_values_supported: prompts }: oidc.ServerMetadata): string {
  const hasChooser = Array.isArray(prompts)
    ? prompts.includes('select_account')
    : issuer === 'https://accounts.google.com'
  return hasChooser ? 'select_account' : 'login'
}

export async function providerPage(
  federation: Federation,
  checks: FlowChecks,
  asksForAccount: boolean,
): Promise<string> {
  const provider = await discover(federation)
  return oidc.buildAuthorizationUrl(provider, {
    ...(asksForAccount && { prompt: promptToChoose(provider.serverMetadata()) }),
    redirect_uri: federation.redirectUri,
    scope: 'openid',
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.codeVerifier),
    code_challenge_method: 'S256',
  }).href
}

/** Who the provider says signed in, or null if they declined. `answer` is the callback's URL. */
export async function readAnswer(
  federation: Federation,
  answer: string,
  checks: FlowChecks,
): Promise<Identity | null> {
  // Behind a proxy, the address that we were called at is not the registered one.
  const callback = new URL(federation.redirectUri)
  callback.search = new URL(answer, callback).search
  if (callback.searchParams.get('error') === 'access_denied') return null

  const provider = await discover(federation)
  const trade = (): ReturnType<typeof oidc.authorizationCodeGrant> =>
    oidc.authorizationCodeGrant(provider, callback, {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.codeVerifier,
    })
  // A provider can hold a client to the one way that it was registered with.
  const tokens = await trade().catch((fault: { status?: number; error?: string }) => {
    if (fault.status !== 401 && fault.error !== 'invalid_client') throw fault
    if (!needsBasic.delete(federation)) needsBasic.add(federation)
    return trade()
  })
  // An expected nonce makes the ID token compulsory.
  const { iss, sub } = tokens.claims()!
  return { issuer: iss, subject: sub }
}
