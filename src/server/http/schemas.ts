import swagger from '@fastify/swagger'
import type { FastifySchema } from 'fastify'
import Joi from 'joi'
import type { ErrorBody } from '@domain/api'
import { VALIDATION_OPTIONS } from '@domain/schemas/common'
import { version } from '../../../package.json'
import { PUBLIC, replySchema, type Api } from './api'

const errorReply = replySchema<ErrorBody>({ code: Joi.string(), message: Joi.string() }).unknown()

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

/** Validates input with each route's joi schemas, and publishes them as OpenAPI. */
export async function applySchemas(api: Api): Promise<void> {
  api.setValidatorCompiler<Joi.Schema>(({ schema, httpPart }) => {
    const prepared = schema.label(`The ${httpPart}`).prefs(VALIDATION_OPTIONS)
    return input => prepared.validate(input ?? {})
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
  api.get('/openapi.json', { config: PUBLIC }, async () => api.swagger())
}
