import { credentialsSchema, passwordChangeSchema, profileSchema } from '@domain/schemas/account'
import type { Context } from '../context'
import { toFlag } from '../db/flag'
import { DONE, doneReply, type Api } from '../http/api'
import { emptyBook } from '../songbook/empty-book'
import { tellHostVenues } from '../sessions/tell'
import { deleteUser } from './deletion'
import { addCredentials, changePassword } from './passwords'
import { userReply } from './replies'
import { changeUser, lockUser, toUser } from './users'

export function profileRoutes(api: Api, context: Context): void {
  const response = { 200: userReply }

  api.get('/me', { schema: { summary: 'The signed-in user', response } }, async ({ caller }) =>
    toUser(caller),
  )

  api.patch(
    '/me',
    { schema: { summary: 'Change the name or the alerts', body: profileSchema, response } },
    ({ caller, body }) =>
      context.command(async command => {
        const { displayName, pushEnabled } = {
          ...toUser(await lockUser(command, caller.id)),
          ...body,
        }
        if (caller.role === 'host') await tellHostVenues(command, caller.id)
        return toUser(
          await changeUser(command, caller.id, { displayName, pushEnabled: toFlag(pushEnabled) }),
        )
      }),
  )

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account and all its data', response: { 200: doneReply } } },
    async ({ caller }) => {
      if (caller.role === 'host') await emptyBook(context, caller.id)
      await context.command(command => deleteUser(command, caller))
      return DONE
    },
  )

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and end every other token',
        body: passwordChangeSchema,
        response,
      },
    },
    async ({ caller, body }) => toUser(await changePassword(context, caller, body)),
  )

  api.post(
    '/me/credentials',
    {
      schema: {
        summary: 'Give a guest an email and a password',
        body: credentialsSchema,
        response,
      },
    },
    async ({ caller, body }) => toUser(await addCredentials(context, caller.id, body)),
  )
}
