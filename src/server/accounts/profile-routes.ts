import Joi from 'joi'
import type { Device } from '@domain/call'
import { credentialsSchema, passwordChangeSchema, profileSchema } from '@domain/schemas/account'
import { typedText } from '@domain/schemas/common'
import { toFlag } from '../db/store'
import { defineRoutes } from '../http/routes'
import { deleteAccount } from './deletion'
import { registerDevice } from './devices'
import { addCredentials, changePassword } from './passwords'
import { changeUser, lockUser, toUser, userReply } from './users'

const deviceInput = Joi.object<Device, true>({
  pushId: typedText(1000).required(),
  platform: typedText(30).required(),
})

export const profileRoutes = defineRoutes(context => ({
  'GET /me': {
    summary: 'The signed-in user',
    reply: userReply,
    handle: async ({ caller }) => toUser(caller),
  },
  'PATCH /me': {
    summary: 'Change the name or the alerts',
    body: profileSchema,
    reply: userReply,
    async command(command, { caller, body }) {
      const { displayName, pushEnabled, headsUpAt } = {
        ...toUser(await lockUser(command, caller.id)),
        ...body,
      }
      if (caller.role === 'host') await command.hooks.hostChanged(command, caller.id)
      const change = { displayName, headsUpAt, pushEnabled: toFlag(pushEnabled) }
      return toUser(await changeUser(command, caller.id, change))
    },
  },
  'DELETE /me': {
    summary: 'Delete the account and all its data',
    handle: ({ caller }) => deleteAccount(context, caller),
  },
  'POST /me/password': {
    summary: 'Change the password, and end every other token',
    body: passwordChangeSchema,
    reply: userReply,
    handle: ({ caller, body }) => changePassword(context, caller, body).then(toUser),
  },
  'POST /me/credentials': {
    summary: 'Give a guest an email and a password',
    body: credentialsSchema,
    reply: userReply,
    handle: ({ caller, body }) => addCredentials(context, caller.id, body).then(toUser),
  },
  'POST /devices': {
    summary: 'Register this device until it signs out',
    body: deviceInput,
    command: (command, { caller, body }) => registerDevice(command, caller, body),
  },
}))
