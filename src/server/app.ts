import Fastify from 'fastify'
import { SERVER_TIME_HEADER } from '@domain/api'
import type { Context } from './context'
import { FEATURES } from './features'
import { guardRoutes } from './http/access'
import { DONE, doneReply, PUBLIC, type Api, type JoiProvider } from './http/api'
import { serveBrowserApp } from './http/browser-app'
import { answerErrors } from './http/errors'
import { applySchemas } from './http/schemas'

export async function buildApp(context: Context): Promise<Api> {
  const { settings } = context
  const api = Fastify({ logger: { level: settings.logLevel } }).withTypeProvider<JoiProvider>()

  api.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.now())
    done(null, payload)
  })
  answerErrors(api)
  guardRoutes(api, context)
  await applySchemas(api)
  if (settings.appDir) await serveBrowserApp(api, settings.appDir)

  api.get(
    '/health',
    { config: PUBLIC, schema: { summary: 'Is the server ready?', response: { 200: doneReply } } },
    async () => DONE,
  )

  for (const addRoutes of FEATURES) await addRoutes(api, context)

  return api
}
