import type { FastifyServerOptions } from 'fastify'
import type { Settings } from '../settings'

/**
 * Logs name what they keep. A URL can hold a position, a stage key or a sign-in code, so the route's
 * pattern stands in for it, and an error's other fields can hold the row or the body that failed.
 */
export const loggerOptions = (level: Settings['logLevel']): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    req: request => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
  },
})
