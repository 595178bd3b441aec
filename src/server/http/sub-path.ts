// A proxy may serve us under a sub-path, such as /karaoke. Routes never see it, and no reply names it.
import type { FastifyRequest } from 'fastify'
import { OperatorError } from '../common/operator-error'
import type { Api } from './api'

/** Empty at a site's root. */
export const subPathOf = (publicUrl: string | null): string =>
  publicUrl ? new URL(publicUrl).pathname.replace(/\/+$/, '') : ''

/** For a proxy that passes the sub-path on. Any other URL is left as it is. */
export function withoutSubPath(url: string, subPath: string): string {
  if (!subPath || !url.startsWith(subPath)) return url
  const rest = url.slice(subPath.length)
  if (rest.startsWith('/')) return rest
  return rest === '' || rest.startsWith('?') ? `/${rest}` : url
}

const firstFolder = (path: string): string => path.split('/')[1]

/** Under /songbook, there would be no telling whether the proxy has already taken it off. */
export function refuseClashes(api: Api, subPath: string): void {
  api.addHook('onRoute', ({ url }) => {
    if (!subPath || firstFolder(url) !== firstFolder(subPath)) return
    throw new OperatorError(
      `The path of --public-url cannot start with /${firstFolder(url)}, which the server uses itself. Choose another, such as /karaoke.`,
    )
  })
}

const pathOf = (url: string): string => url.split('?')[0]

/** The server's root as a relative link from this call's address, such as "../../". */
export function rootOf({ url, originalUrl }: FastifyRequest): string {
  const path = pathOf(url)
  // At "/karaoke", the browser is still in the folder above.
  if (path === '/') return `./${pathOf(originalUrl).split('/').at(-1)}/`.replace('//', '/')
  return '../'.repeat(path.split('/').length - 2) || './'
}
