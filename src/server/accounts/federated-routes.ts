import type { FastifyRequest } from 'fastify'
import Joi from 'joi'
import type { FederatedAnswer, FederatedStart, ReturnTarget } from '@domain/account'
import { PHONE_LINK_ROOT } from '@domain/links'
import { federatedSchema } from '@domain/schemas/account'
import { identifier } from '@domain/schemas/common'
import type { Context } from '../db/context'
import { replySchema } from '../http/api'
import { notFound, Refusal } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { rootOf } from '../http/sub-path'
import { deviceKeyOf, keepOnDevice } from './devices'
import { beginFlow, claimFlow, finishFlow, recordIdentity } from './flows'
import { providerPage, readAnswer } from './provider'
import type { SignInFlowRow } from './tables'
import { newSecret } from './tokens'
import { signInReply } from './users'

const startSchema = Joi.object<{ returnTo: ReturnTarget }, true>({
  returnTo: Joi.string().valid('browser', 'phone').default('browser'),
})

/** The message alone: the error's cause can hold the provider's tokens. */
function logProviderFault(request: FastifyRequest, fault: unknown): void {
  const { message, error } = fault as Error & { error?: string }
  request.log.error({ reason: message, oauthError: error }, 'The OpenID Connect provider failed')
}

async function answerFor(
  context: Context,
  request: FastifyRequest,
  state: string,
  flow: SignInFlowRow | undefined,
): Promise<FederatedAnswer> {
  const { federation } = context.settings
  if (!federation || !flow || flow.expiresAt <= context.now()) return { problem: 'expired' }
  try {
    const identity = await readAnswer(federation, request.url, { ...flow, state })
    if (!identity) return { problem: 'cancelled' }
    return { code: await context.command(command => recordIdentity(command, flow, identity)) }
  } catch (fault) {
    logProviderFault(request, fault)
    return { problem: 'failed' }
  }
}

export const federatedRoutes = defineRoutes(context => ({
  'POST /auth/federated/start': {
    summary: "Begin signing in at the operator's provider",
    access: 'public',
    body: startSchema,
    reply: replySchema<FederatedStart>({ url: Joi.string(), flowSecret: Joi.string() }),
    async handle(request) {
      const { federation } = context.settings
      if (!federation) throw notFound('signInMethod')
      const checks = { state: newSecret(), nonce: newSecret(), codeVerifier: newSecret() }
      // Whoever signed out here is still signed in at the provider, which would not ask again.
      const asksForAccount = deviceKeyOf(request) !== undefined
      const url = await providerPage(federation, checks, asksForAccount).catch((fault: unknown) => {
        logProviderFault(request, fault)
        const message = `${federation.providerName} is not answering. Try again soon.`
        throw new Refusal(502, 'provider_failed', message)
      })
      const { returnTo } = request.body
      return {
        url,
        flowSecret: await context.command(command => beginFlow(command, checks, returnTo)),
      }
    },
  },
  'GET /auth/federated/callback': {
    summary: "Take the provider's answer, and redirect to the app with a single-use code",
    access: 'public',
    query: Joi.object<{ state: string }, true>({ state: identifier().default('') }),
    status: 302,
    reply: Joi.any().description('On to the app'),
    async handle(request, reply) {
      const { state } = request.query
      const flow = await context.command(command => claimFlow(command, state))
      const answer = new URLSearchParams(await answerFor(context, request, state, flow))
      const root = flow?.returnTo === 'phone' ? PHONE_LINK_ROOT : rootOf(request)
      return reply.header('cache-control', 'no-store').redirect(`${root}app/federated?${answer}`)
    },
  },
  'POST /auth/federated': {
    summary: "Trade the code and the flow's secret for a token",
    access: 'public',
    body: federatedSchema,
    reply: signInReply,
    async handle({ body }, reply) {
      const signIn = await context.command(command => finishFlow(command, context.settings, body))
      return keepOnDevice(context, reply, signIn)
    },
  },
}))
