import { InvalidArgumentError, type Command } from 'commander'
import Joi from 'joi'
import { OperatorError } from '../common/operator-error'
import {
  CALLBACK_PATH,
  isSafeIssuer,
  type AccountSettings,
  type Federation,
} from '../common/settings'
import { parsedBy, setting } from './options'

export interface AccountOptions {
  plans: 'self-service' | 'granted'
  newHosts: AccountSettings['newHosts']
  publicUrl?: string
  oidcIssuer?: string
  oidcClientId?: string
  oidcClientSecret?: string
  oidcName?: string
}

const parseUrl = parsedBy(
  Joi.string()
    .uri({ scheme: ['https', 'http'] })
    .allow(''),
)

function parsePublicUrl(text: string): string {
  if (parseUrl(text) === '') return ''
  const { href, origin, pathname } = new URL(text)
  if (href !== origin + pathname)
    throw new InvalidArgumentError('It must hold no password, query or fragment.')
  // People paste the address of the app's first page.
  return origin + pathname.replace(/(\/app)?\/*$/, '')
}

/** Adds the options that make `AccountOptions`. */
export const withAccountOptions = (command: Command): Command =>
  command
    .addOption(
      setting('--plans <how>', '"granted" switches Subscribe off, and leaves the grant command')
        .choices(['self-service', 'granted'])
        .default('self-service'),
    )
    .addOption(
      setting(
        '--new-hosts <state>',
        '"closed" stops hosts signing up, and leaves the make-host command',
      )
        .choices(['open', 'closed'])
        .default('open'),
    )
    .addOption(
      setting(
        '--public-url <url>',
        "this server's address, for posters, shared links and the sign-in provider",
      ).argParser(parsePublicUrl),
    )
    .addOption(
      setting('--oidc-issuer <url>', 'offer sign-in at this OpenID Connect provider').argParser(
        parseUrl,
      ),
    )
    .addOption(setting('--oidc-client-id <id>', 'the client id that the provider gave'))
    .addOption(setting('--oidc-client-secret <secret>', 'its secret; prefer the variable'))
    .addOption(
      setting(
        '--oidc-name <name>',
        "what the button calls the provider (default: the issuer's host)",
      ),
    )

function federationOf(options: AccountOptions): Federation | null {
  const { publicUrl, oidcIssuer, oidcClientId, oidcClientSecret, oidcName } = options
  if (!oidcIssuer && !oidcClientId) return null
  if (!oidcIssuer || !oidcClientId || !publicUrl) {
    throw new OperatorError(
      'OpenID Connect needs --oidc-issuer, --oidc-client-id and --public-url.',
    )
  }
  const issuer = new URL(oidcIssuer)
  if (!isSafeIssuer(issuer)) throw new OperatorError('--oidc-issuer must be an https address.')
  return {
    providerName: oidcName || issuer.hostname,
    issuer: oidcIssuer,
    clientId: oidcClientId,
    clientSecret: oidcClientSecret || null,
    redirectUri: publicUrl + CALLBACK_PATH,
  }
}

export const accountSettingsOf = (options: AccountOptions): AccountSettings => ({
  selfServicePlans: options.plans === 'self-service',
  newHosts: options.newHosts,
  federation: federationOf(options),
})
