export { hostRoutes } from './host-routes'
export { endKeyWithPassword } from './keys'
export { protocolRoute } from './protocol-route'
