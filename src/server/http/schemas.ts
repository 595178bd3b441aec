import swagger from '@fastify/swagger'
import type { FastifySchema } from 'fastify'
import Joi from 'joi'
import type { ErrorBody } from '@domain/api'
import { VALIDATION_OPTIONS } from '@domain/schemas/common'
import { counted } from '@domain/wording'
import { version } from '../../../package.json'
import { replySchema, type Api } from './api'

const errorReply = replySchema<ErrorBody>({
  code: Joi.string(),
  message: Joi.string(),
  thing: Joi.string().optional(),
}).unknown()

const toJsonSchema = (schema: unknown): unknown =>
  Joi.isSchema(schema) ? schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' }) : schema

const mapValues = (record: object): Record<string, unknown> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, toJsonSchema(value)]))

function documented(schema: FastifySchema, isPublic: boolean): FastifySchema {
  return {
    ...mapValues(schema),
    response: mapValues({ ...(schema.response as object), '4xx': errorReply }),
    security: isPublic ? [] : [{ token: [] }],
  }
}

/** For a list whose schema gives no `max`. */
const MAX_LIST_LENGTH = 10_000

/** Joi checks every item of a list before its length, so lengths are checked here first. */
function overlongList(value: unknown, shape: Joi.Description = {}, name = 'A list'): Error | null {
  if (typeof value !== 'object' || value === null) return null
  if (Array.isArray(value)) {
    const max = shape.rules?.find((rule: { name: string }) => rule.name === 'max')
    const limit: number = max?.args.limit ?? MAX_LIST_LENGTH
    const { label = name } = (shape.flags ?? {}) as { label?: string }
    if (value.length > limit)
      return new Error(`${label} can have at most ${counted(limit, 'item')}.`)
    for (const item of value) {
      const error = overlongList(item, shape.items?.[0], label)
      if (error) return error
    }
    return null
  }
  for (const [key, inner] of Object.entries<Joi.Description>(shape.keys ?? {})) {
    const error = overlongList((value as Record<string, unknown>)[key], inner, key)
    if (error) return error
  }
  return null
}

/** Validates input with each route's joi schemas, and publishes them as OpenAPI. */
export async function applySchemas(api: Api): Promise<void> {
  api.setValidatorCompiler<Joi.Schema>(({ schema, httpPart }) => {
    const prepared = schema.label(`The ${httpPart}`).prefs(VALIDATION_OPTIONS)
    let shape: Joi.Description | undefined
    return input => {
      const error = httpPart === 'body' && overlongList(input, (shape ??= schema.describe()))
      return error ? { error } : prepared.validate(input ?? {})
    }
  })
  api.setSerializerCompiler(() => reply => JSON.stringify(reply))

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Karaoke Request', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: schema ? documented(schema, route.config?.access === 'public') : { hide: true },
    }),
  })
  api.get('/openapi.json', { config: { access: 'public' } }, async () => ({
    ...api.swagger(),
    // Beside this document, under whatever sub-path. The plugin itself takes no relative address.
    servers: [{ url: '.' }],
  }))
}
