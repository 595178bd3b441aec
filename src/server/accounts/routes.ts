import { hash } from '@node-rs/argon2'
import Joi from 'joi'
import type { SignIn, User } from '@domain/account'
import { displayName, signUpSchema } from '@domain/schemas/account'
import type { Context } from '../context'
import { instant, PUBLIC, replySchema, type Api } from '../http/api'
import { createUser, toUser } from './users'

const userReply = replySchema<User>({
  id: Joi.string(),
  role: Joi.string().valid('patron', 'host'),
  displayName: Joi.string(),
  email: Joi.string().allow(null),
  pushEnabled: Joi.boolean(),
  createdAt: instant,
})
const signInReply = replySchema<SignIn>({ token: Joi.string(), user: userReply })

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { summary: 'Create an account', body: signUpSchema, response: { 200: signInReply } },
    },
    async ({ body }) => {
      const passwordHash = await hash(body.password)
      return context.command(command =>
        createUser(command, {
          role: body.role,
          email: body.email,
          passwordHash,
          displayName: body.displayName ?? (body.role === 'host' ? 'Host' : 'Singer'),
        }),
      )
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
    ({ body }) =>
      context.command(command =>
        createUser(command, { ...body, role: 'patron', email: null, passwordHash: null }),
      ),
  )

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: userReply } } },
    async ({ caller }) => toUser(caller),
  )
}
