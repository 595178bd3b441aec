import Joi from 'joi'
import type { Invitation, SignInOptions } from '@domain/account'
import {
  displayName,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@domain/schemas/account'
import { idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { DONE, doneReply, PUBLIC, replySchema, type Api } from '../http/api'
import { readVenue } from '../venues/read'
import { hashPassword, signInWithPassword } from './passwords'
import { signInReply } from './replies'
import { resetPassword } from './reset-codes'
import { revokeTokens } from './tokens'
import { createUser } from './users'

export function signInRoutes(api: Api, context: Context): void {
  api.get(
    '/auth/options',
    {
      config: PUBLIC,
      schema: {
        summary: 'The ways to sign in beside a password',
        response: { 200: replySchema<SignInOptions>({ providerName: Joi.string().allow(null) }) },
      },
    },
    async () => ({ providerName: context.settings.federation?.providerName ?? null }),
  )

  api.get(
    '/auth/invitations/:id',
    {
      config: PUBLIC,
      schema: {
        summary: "What a venue's link shows before joining",
        params: idParams,
        response: {
          200: replySchema<Invitation>({ venueName: Joi.string(), hostName: Joi.string() }),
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
    async ({ body: { password, ...profile } }) => {
      const passwordHash = await hashPassword(password)
      return context.command(command => createUser(command, { ...profile, passwordHash }))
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
    ({ body }) => context.command(command => createUser(command, { ...body, role: 'patron' })),
  )

  api.post(
    '/auth/login',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: signInReply } },
    },
    ({ body }) => signInWithPassword(context, body),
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
    ({ body }) => resetPassword(context, body),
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
