import fastifyStatic from '@fastify/static'
import type { FastifyReply } from 'fastify'
import { PUBLIC, type Api } from './api'

/** Serves the built browser app under /app/. */
export async function serveBrowserApp(api: Api, appDir: string): Promise<void> {
  await api.register(fastifyStatic, { root: appDir, serve: false, preCompressed: true })

  const toApp = (_request: unknown, reply: FastifyReply): FastifyReply => reply.redirect('/app/')
  api.get('/', { config: PUBLIC }, toApp)
  api.get('/app', { config: PUBLIC }, toApp)

  api.get<{ Params: { '*': string } }>('/app/*', { config: PUBLIC }, (request, reply) => {
    const path = request.params['*']
    // Assets carry a hash of their content in their names.
    if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true })
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html')
  })
}
