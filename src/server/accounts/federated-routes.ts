import type { FastifyRequest } from 'fastify'
import Joi from 'joi'
import type { FederatedAnswer, FederatedStart, ReturnTarget } from '@domain/account'
import { PHONE_LINK_ROOT } from '@domain/links'
import { federatedSchema } from '@domain/schemas/account'
import { identifier } from '@domain/schemas/common'
import type { Context } from '../context'
import { PUBLIC, replySchema, type Api } from '../http/api'
import { notFound, Refusal } from '../http/refusal'
import { deviceKeyOf, keepOnDevice } from './cookies'
import { beginFlow, claimFlow, finishFlow, vouchForFlow } from './flows'
import { providerPage, readAnswer } from './provider'
import { signInReply } from './replies'
import { CALLBACK_PATH } from './settings'
import type { SignInFlowRow } from './tables'
import { newSecret } from './tokens'

const startSchema = Joi.object<{ returnTo: ReturnTarget }, true>({
  returnTo: Joi.string().valid('browser', 'phone').default('browser'),
})

/** The message alone: the error's cause can hold the provider's tokens. */
function logProviderFault(request: FastifyRequest, fault: unknown): void {
  const { message, error } = fault as Error & { error?: string }
  request.log.error({ reason: message, oauthError: error }, 'The OpenID Connect provider failed')
}

export function federatedRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/federated/start',
    {
      config: PUBLIC,
      schema: {
        summary: "Begin signing in at the operator's provider",
        body: startSchema,
        response: {
          200: replySchema<FederatedStart>({ url: Joi.string(), flowSecret: Joi.string() }),
        },
      },
    },
    async request => {
      const { federation } = context.settings
      if (!federation) throw notFound('way to sign in')
      const checks = { state: newSecret(), nonce: newSecret(), codeVerifier: newSecret() }
      // Whoever signed out here is still signed in at the provider, which would not ask again.
      const asksWho = deviceKeyOf(request) !== undefined
      const url = await providerPage(federation, checks, asksWho).catch((fault: unknown) => {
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
  )

  async function answerFor(
    request: FastifyRequest,
    state: string,
    flow: SignInFlowRow | undefined,
  ): Promise<FederatedAnswer> {
    const { federation } = context.settings
    if (!federation || !flow || flow.expiresAt <= context.now()) return { problem: 'expired' }
    try {
      const identity = await readAnswer(federation, request.url, { ...flow, state })
      if (!identity) return { problem: 'cancelled' }
      return { code: await context.command(command => vouchForFlow(command, flow, identity)) }
    } catch (fault) {
      logProviderFault(request, fault)
      return { problem: 'failed' }
    }
  }

  api.get(
    CALLBACK_PATH,
    {
      config: PUBLIC,
      schema: {
        summary: "Take the provider's answer, and redirect to the app with a single-use code",
        querystring: Joi.object<{ state: string }, true>({ state: identifier().default('') }),
        response: { 302: Joi.any().description('On to the app') },
      },
    },
    async (request, reply) => {
      const { state } = request.query
      const flow = await context.command(command => claimFlow(command, state))
      const answer = new URLSearchParams(await answerFor(request, state, flow))
      const root = flow?.returnTo === 'phone' ? PHONE_LINK_ROOT : '/'
      return reply.header('cache-control', 'no-store').redirect(`${root}app/federated?${answer}`)
    },
  )

  api.post(
    '/auth/federated',
    {
      config: PUBLIC,
      schema: {
        summary: "Trade the code and the flow's secret for a token",
        body: federatedSchema,
        response: { 200: signInReply },
      },
    },
    async ({ body }, reply) =>
      keepOnDevice(
        context,
        reply,
        await context.command(command => finishFlow(command, context.settings, body)),
      ),
  )
}
