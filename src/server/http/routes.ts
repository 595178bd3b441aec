// A route is one entry of the table in domain/endpoints.ts, which gives its handler's types.
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify'
import Joi from 'joi'
import type { Done } from '@domain/api'
import type { BodyOf, Endpoint, Endpoints, ParamsOf, PartOf } from '@domain/endpoints'
import { idParams } from '@domain/schemas/common'
import type { Command, Context } from '../db/context'
import { replySchema, type Api, type RouteAccess } from './api'

type RequestTo<E extends Endpoint> = FastifyRequest<{
  Params: ParamsOf<E>
  Querystring: PartOf<E, 'query'>
  Body: BodyOf<E> extends string ? unknown : BodyOf<E>
}>

/** A route that the table gives no reply may return anything, and is answered with `{ok: true}`. */
type Result<E extends Endpoint> = Promise<PartOf<E, 'reply', unknown>>

/** One joi schema gives a part its validation and its OpenAPI entry. Plain text needs none. */
type SchemaFor<E extends Endpoint, Part extends string> =
  Endpoints[E] extends Record<Part, infer Value>
    ? [Value] extends [string]
      ? Partial<Record<Part, Joi.Schema>>
      : Record<Part, Joi.ObjectSchema<Value>>
    : Partial<Record<Part, never>>

interface RouteSettings extends RouteAccess {
  summary: string
  /** Left out, an `:id` in the path is an identifier. */
  params?: Joi.ObjectSchema
  status?: number
  options?: RouteShorthandOptions
  /** Changes the server for this route alone, such as how it reads a body. */
  setUp?(scope: Api): void
}

type Route<E extends Endpoint> = RouteSettings &
  SchemaFor<E, 'query'> &
  SchemaFor<E, 'body'> &
  SchemaFor<E, 'reply'> &
  (
    | { handle(request: RequestTo<E>, reply: FastifyReply): Result<E> }
    /** Runs as one transaction. */
    | { command(command: Command, request: RequestTo<E>): Result<E> }
  )

export type Routes<Some extends Endpoint = Endpoint> = { [E in Some]: Route<E> }

/** Checks some routes against the table. app.ts checks that none is missing. */
export const defineRoutes = <Some extends Endpoint>(
  make: (context: Context) => Routes<Some>,
): typeof make => make

type AnyRoute = RouteSettings &
  Partial<Record<'query' | 'body' | 'reply', Joi.Schema>> & {
    handle?(request: FastifyRequest, reply: FastifyReply): Promise<unknown>
    command?(command: Command, request: FastifyRequest): Promise<unknown>
  }

const DONE: Done = { ok: true }
const doneReply = replySchema<Done>({ ok: Joi.boolean() })

function addRoute(api: Api, context: Context, endpoint: string, route: AnyRoute): void {
  const [method, url] = endpoint.split(' ')
  const { summary, query, body, reply, status = 200, access, rateLimit, handle } = route
  const params = route.params ?? (url.includes('/:id') && idParams)
  const run = handle ?? (request => context.command(command => route.command!(command, request)))
  api.route({
    ...route.options,
    method,
    url,
    config: { access, rateLimit },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { [status]: reply ?? doneReply },
    },
    handler: reply ? run : (request, response) => run(request, response).then(() => DONE),
  })
}

export async function addRoutes(api: Api, context: Context, routes: Routes): Promise<void> {
  for (const [endpoint, route] of Object.entries(routes) as [Endpoint, AnyRoute][]) {
    if (!route.setUp) addRoute(api, context, endpoint, route)
    else {
      await api.register(async scope => {
        route.setUp!(scope)
        addRoute(scope, context, endpoint, route)
      })
    }
  }
}
