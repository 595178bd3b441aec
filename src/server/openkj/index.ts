export { hostRoutes } from './host-routes'
export { protocolRoute } from './protocol-route'
