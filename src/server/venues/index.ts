export { may, tellAtVenue, tellVenue, type Actor, type VenueRef } from './access'
export {
  advanceIfDue,
  lockVenueFor,
  markHostVenuesDue,
  readUpToDate,
  setDueAt,
  watchClock,
} from './lock'
export { countActiveVenues, isListed, obstacleAt, readVenue, venuesOwnedBy } from './read'
export { obstacleReply, sessionReply } from './replies'
export { venueRoutes } from './routes'
export { scheduleOf, setSkipped, skippedDatesOf } from './schedule'
export type { VenueRow } from './tables'
export { townRoutes } from './town-routes'
export { removeHostVenues } from './write'
