import { hash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import type { IncomingMessage } from 'node:http'
import { join } from 'node:path'
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet'
import fastifyStatic from '@fastify/static'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { UNMETERED, type Api } from './api'
import { rootOf } from './sub-path'

const SELF = "'self'"
const NONE = "'none'"
/** react-native-web adds an empty style element and fills it through the CSSOM. */
const EMPTY_STYLE = `'sha256-${hash('sha256', '', 'base64')}'`

/** Safari 15 does not count a WebSocket to the page's own host as 'self'. */
const ownSockets = ({ headers: { host = '' } }: IncomingMessage): string =>
  /^[a-z\d.-]+(:\d+)?$/i.test(host) ? `${SELF} ws://${host} wss://${host}` : SELF

/** Nothing here upgrades to HTTPS, which a venue's own network may lack. */
const PAGE_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      // For the worker. Safari 15.4 does not know worker-src.
      childSrc: [SELF],
      frameSrc: [NONE],
      styleSrc: [SELF, EMPTY_STYLE],
      imgSrc: [SELF, 'data:'],
      connectSrc: [ownSockets],
      manifestSrc: [SELF],
      // The pocket ring's track is made in the page.
      mediaSrc: ['data:'],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  },
  frameguard: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers warn of these two on plain HTTP.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
}

/** Serves the built browser app under /app/. Only its replies carry the headers that pages need. */
export async function serveBrowserApp(api: Api, appDir: string): Promise<void> {
  await api.register(async pages => {
    await pages.register(helmet, PAGE_HEADERS)
    await pages.register(fastifyStatic, { root: appDir, serve: false, preCompressed: true })

    const toApp = (request: FastifyRequest, reply: FastifyReply): FastifyReply =>
      reply.redirect(`${rootOf(request)}app/`)
    pages.get('/', { config: UNMETERED }, toApp)
    pages.get('/app', { config: UNMETERED }, toApp)

    pages.get<{ Params: { '*': string } }>(
      '/app/*',
      { config: UNMETERED },
      async (request, reply) => {
        const path = request.params['*']
        // Assets carry a hash of their content in their names. They are found at any depth, because
        // the worker of an earlier release shows the page of /app/ at a deeper address.
        const asset = /(?:^|\/)(assets\/.*)/.exec(path)?.[1]
        if (asset) return reply.sendFile(asset, { maxAge: '1y', immutable: true })
        if (/\.\w+$/.test(path)) return reply.sendFile(path)

        const page = await readFile(join(appDir, 'index.html'), 'utf8')
        const toAppFolder = rootOf(request).replace('../', '') || './'
        return reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-cache')
          .send(page.replaceAll('="./', `="${toAppFolder}`))
      },
    )
  })
}
