import type { FastifyInstance } from 'fastify'
import Joi from 'joi'
import type { List } from '@domain/api'
import type { RateLimit } from './rate-limits'

export type Api = FastifyInstance

export interface RouteAccess {
  /** Left out, any signed-in user: a route is never public by accident. `staff` adds helpers to hosts. */
  access?: 'public' | 'staff' | 'host'
  /** In place of the usual one. `none` is for a cheap route that a whole room uses at once. */
  rateLimit?: RateLimit | 'none'
}

declare module 'fastify' {
  interface FastifyInstance {
    /** What showed that the database is damaged. `/health` fails from then on. */
    damage: Error | null
  }
  interface FastifyContextConfig extends RouteAccess {}
  interface FastifyRequest {
    /** Whom limits count against: the account, or on a public route the network. */
    sender: string
  }
}

export const UNMETERED = { access: 'public', rateLimit: 'none' } as const

/** Describes a reply. Every field is required unless it says `.optional()`. */
export const replySchema = <Reply>(fields: Joi.StrictSchemaMap<Reply>): Joi.ObjectSchema<Reply> =>
  Joi.object<Reply, true>(fields)
    .fork(Object.keys(fields), field => (field.$_getFlag('presence') ? field : field.required()))
    .prefs({ convert: false })

export const listOf = <Item>(item: Joi.ObjectSchema<Item>): Joi.ObjectSchema<List<Item>> =>
  Joi.object<List<Item>>({
    items: Joi.array().items(item.optional()).required(),
    next: Joi.string().optional(),
  })

export const instant = Joi.string().isoDate()

/** `?mine=1` */
export const mineFlag = Joi.boolean().truthy('1').falsy('0')
