import Joi from 'joi'
import type { DeviceSignIn, SignInOptions } from '@domain/account'
import {
  displayName,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@domain/schemas/account'
import { replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { clearGuestCookie, deviceKeyOf, guestTokenOf, keepOnDevice } from './devices'
import { bearerTokenOf } from './guard'
import { hashPassword, resetPassword, signInWithPassword } from './passwords'
import { findCaller, revokeTokens } from './tokens'
import { createUser, refuseClosedRole, signInReply, toUser } from './users'

export const signInRoutes = defineRoutes(context => ({
  'GET /auth/options': {
    summary: 'The ways to sign in beside a password, and whether a host can sign up',
    access: 'public',
    reply: replySchema<SignInOptions>({
      providerName: Joi.string().allow(null),
      newHosts: Joi.string().valid('open', 'closed'),
    }),
    handle: async () => ({
      providerName: context.settings.federation?.providerName ?? null,
      newHosts: context.settings.newHosts,
    }),
  },
  'POST /auth/signup': {
    summary: 'Create an account',
    access: 'public',
    rateLimit: 'joins',
    body: signUpSchema,
    reply: signInReply,
    async handle({ body: { password, ...profile } }, reply) {
      refuseClosedRole(context.settings, profile.role)
      const passwordHash = await hashPassword(password)
      const signIn = await context.command(command =>
        createUser(command, { ...profile, passwordHash }),
      )
      return keepOnDevice(context, reply, signIn)
    },
  },
  'POST /auth/guest': {
    summary: 'Join as a patron with only a name',
    access: 'public',
    rateLimit: 'joins',
    body: Joi.object<{ displayName: string }, true>({ displayName: displayName.required() }),
    reply: signInReply,
    async handle({ body }, reply) {
      const signIn = await context.command(command =>
        createUser(command, { ...body, role: 'patron' }),
      )
      return keepOnDevice(context, reply, signIn)
    },
  },
  'POST /auth/resume': {
    summary: "The guest whom this browser's cookie holds, if any",
    access: 'public',
    rateLimit: 'strangers',
    reply: replySchema<{ guest: DeviceSignIn | null }>({ guest: signInReply.allow(null) }),
    async handle(request, reply) {
      const token = guestTokenOf(request)
      const caller = token && (await findCaller(context, token))
      const user = caller && toUser(caller)
      if (user && user.signInMethod === 'guest') {
        return { guest: await keepOnDevice(context, reply, { token, user }) }
      }
      if (token) clearGuestCookie(reply)
      return { guest: null }
    },
  },
  'POST /auth/device': {
    summary: 'Tie the token to this device, and renew its cookies',
    reply: signInReply,
    handle: (request, reply) =>
      keepOnDevice(context, reply, {
        token: bearerTokenOf(request)!,
        user: toUser(request.caller),
      }),
  },
  'POST /auth/login': {
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    reply: signInReply,
    async handle(request, reply) {
      const signIn = await signInWithPassword(context, request.body, deviceKeyOf(request))
      return keepOnDevice(context, reply, signIn)
    },
  },
  'POST /auth/reset': {
    summary: "Set a new password with the operator's code, and end every earlier token",
    access: 'public',
    body: passwordResetSchema,
    reply: signInReply,
    handle: async ({ body }, reply) =>
      keepOnDevice(context, reply, await resetPassword(context, body)),
  },
  'POST /auth/logout': {
    summary: 'End the token that this call carries',
    command: (command, { caller }) => revokeTokens(command, caller.id, { only: caller.tokenHash }),
  },
}))
