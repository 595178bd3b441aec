import Joi from 'joi'
import type { DeviceSignIn, VenuePreview, SignInOptions } from '@domain/account'
import {
  displayName,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@domain/schemas/account'
import { idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { bearerTokenOf } from '../http/access'
import { DONE, doneReply, PUBLIC, replySchema, type Api } from '../http/api'
import { readVenue } from '../venues/read'
import { deviceKeyOf, guestTokenOf, keepOnDevice } from './cookies'
import { hashPassword, signInWithPassword } from './passwords'
import { signInReply } from './replies'
import { resetPassword } from './reset-codes'
import { findCaller, revokeTokens } from './tokens'
import { createUser, refuseClosedRole, toUser } from './users'

export function signInRoutes(api: Api, context: Context): void {
  api.get(
    '/auth/options',
    {
      config: PUBLIC,
      schema: {
        summary: 'The ways to sign in beside a password, and whether a host can sign up',
        response: {
          200: replySchema<SignInOptions>({
            providerName: Joi.string().allow(null),
            newHosts: Joi.string().valid('open', 'closed'),
          }),
        },
      },
    },
    async () => ({
      providerName: context.settings.federation?.providerName ?? null,
      newHosts: context.settings.newHosts,
    }),
  )

  api.get(
    '/auth/invitations/:id',
    {
      config: PUBLIC,
      schema: {
        summary: "What a venue's link shows before joining",
        params: idParams,
        response: {
          200: replySchema<VenuePreview>({ venueName: Joi.string(), hostName: Joi.string() }),
        },
      },
    },
    async ({ params }) => {
      const { name, hostName } = await readVenue(context, null, params.id)
      return { venueName: name, hostName }
    },
  )

  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { summary: 'Create an account', body: signUpSchema, response: { 200: signInReply } },
    },
    async ({ body: { password, ...profile } }, reply) => {
      refuseClosedRole(context.settings, profile.role)
      const passwordHash = await hashPassword(password)
      const signIn = await context.command(command =>
        createUser(command, { ...profile, passwordHash }),
      )
      return keepOnDevice(context, reply, signIn)
    },
  )

  api.post(
    '/auth/guest',
    {
      config: PUBLIC,
      schema: {
        summary: 'Join as a patron with only a name',
        body: Joi.object<{ displayName: string }, true>({ displayName: displayName.required() }),
        response: { 200: signInReply },
      },
    },
    async ({ body }, reply) => {
      const signIn = await context.command(command =>
        createUser(command, { ...body, role: 'patron' }),
      )
      return keepOnDevice(context, reply, signIn)
    },
  )

  api.post(
    '/auth/resume',
    {
      config: PUBLIC,
      schema: {
        summary: "The guest whom this browser's cookie holds, if any",
        response: {
          200: replySchema<{ guest: DeviceSignIn | null }>({ guest: signInReply.allow(null) }),
        },
      },
    },
    async (request, reply) => {
      const token = guestTokenOf(request)
      const caller = token && (await findCaller(context, token))
      const user = caller && toUser(caller)
      if (!user || user.signInMethod !== 'guest') return { guest: null }
      return { guest: await keepOnDevice(context, reply, { token, user }) }
    },
  )

  api.post(
    '/auth/device',
    {
      schema: {
        summary: 'Tie the token to this device, and renew its cookies',
        response: { 200: signInReply },
      },
    },
    (request, reply) =>
      keepOnDevice(context, reply, {
        token: bearerTokenOf(request)!,
        user: toUser(request.caller),
      }),
  )

  api.post(
    '/auth/login',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: signInReply } },
    },
    async (request, reply) =>
      keepOnDevice(
        context,
        reply,
        await signInWithPassword(context, request.body, deviceKeyOf(request)),
      ),
  )

  api.post(
    '/auth/reset',
    {
      config: PUBLIC,
      schema: {
        summary: "Set a new password with the operator's code, and end every earlier token",
        body: passwordResetSchema,
        response: { 200: signInReply },
      },
    },
    async ({ body }, reply) => keepOnDevice(context, reply, await resetPassword(context, body)),
  )

  api.post(
    '/auth/logout',
    { schema: { summary: 'End the token that this call carries', response: { 200: doneReply } } },
    async ({ caller }) => {
      await context.command(command => revokeTokens(command, caller.id, { only: caller.tokenHash }))
      return DONE
    },
  )
}
