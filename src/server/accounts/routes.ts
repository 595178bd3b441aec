import cookies from '@fastify/cookie'
import type { Context } from '../context'
import type { Api } from '../http/api'
import { federatedRoutes } from './federated-routes'
import { profileRoutes } from './profile-routes'
import { signInRoutes } from './sign-in-routes'
import { keepSweeping } from './sweep'

export async function accountRoutes(api: Api, context: Context): Promise<void> {
  await api.register(cookies)
  signInRoutes(api, context)
  federatedRoutes(api, context)
  profileRoutes(api, context)
  keepSweeping(api, context)
}
