export { addressRoutes } from './address'
export { phoneCheckRoutes } from './phone-checks'
export { posterRoutes, serveShortAddresses } from './posters'
