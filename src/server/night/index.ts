export { advanceVenue } from './advance'
export { deleteExpiredBlocks } from './blocks'
export { callRoutes } from './call-routes'
export { markDelivered, missedEvents } from './calls'
export { moderationRoutes } from './moderation-routes'
export { queueRoutes } from './queue-routes'
export {
  endNightsAt,
  followVenueEdit,
  hasRecentRequests,
  tellReachChanged,
  withdrawPatron,
} from './reactions'
export { requestRoutes } from './request-routes'
export { sessionRoutes } from './session-routes'
export { currentSessions } from './sessions'
export { findStageVenueId, stageRoutes } from './stage'
