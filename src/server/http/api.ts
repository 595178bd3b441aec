import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import Joi from 'joi'
import type { List } from '@domain/api'
import type { Caller } from '../accounts/tokens'

/** One joi schema gives a route its validation, its OpenAPI entry and its handler's types. */
export interface JoiProvider extends FastifyTypeProvider {
  validator: this['schema'] extends Joi.ObjectSchema<infer Value> ? Value : unknown
  serializer: this['schema'] extends Joi.ObjectSchema<infer Value> ? Value : unknown
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  JoiProvider
>

declare module 'fastify' {
  interface FastifyInstance {
    /** What showed that the database is damaged. `/health` fails from then on. */
    damage: Error | null
  }
  interface FastifyContextConfig {
    /** Left out, any signed-in user: a route is never public by accident. */
    access?: 'public' | 'host'
    /** Outside the rate limits: a cheap call that a whole room makes at once. */
    unmetered?: boolean
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller
  }
}

export const PUBLIC = { access: 'public' } as const
export const UNMETERED = { ...PUBLIC, unmetered: true } as const
export const HOSTS = { access: 'host' } as const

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

export const doneReply = replySchema<{ ok: boolean }>({ ok: Joi.boolean() })
export const DONE = { ok: true }

export const instant = Joi.string().isoDate()

/** `?mine=1` */
export const mineFlag = Joi.boolean().truthy('1').falsy('0')
