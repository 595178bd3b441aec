import type { Context } from '../context'
import type { Api } from '../http/api'
import { profileRoutes } from './profile-routes'
import { signInRoutes } from './sign-in-routes'

export function accountRoutes(api: Api, context: Context): void {
  signInRoutes(api, context)
  profileRoutes(api, context)
}
