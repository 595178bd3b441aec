import Joi from 'joi'
import type { DeviceSignIn, User } from '@domain/account'
import { instant, replySchema } from '../http/api'

export const userReply = replySchema<User>({
  id: Joi.string(),
  role: Joi.string().valid('patron', 'host'),
  displayName: Joi.string(),
  email: Joi.string().allow(null),
  signInMethod: Joi.string().valid('guest', 'password', 'federated'),
  pushEnabled: Joi.boolean(),
  createdAt: instant,
})

export const signInReply = replySchema<DeviceSignIn>({
  token: Joi.string(),
  user: userReply,
  deviceKey: Joi.string(),
})
