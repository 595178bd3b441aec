import Joi from 'joi'
import type { ComingNight, DatedNight, DatedTimes, HoursSlot, Session, Venue } from '@domain/venue'
import { instant, replySchema } from '../http/api'

export const obstacleReply = Joi.string()
  .valid('subscription_expired', 'venue_inactive')
  .allow(null)

export const sessionReply = replySchema<Session>({
  id: Joi.string(),
  venueId: Joi.string(),
  date: Joi.string(),
  state: Joi.string().valid('scheduled', 'open', 'closed'),
  startsAt: instant,
  opensAt: instant,
  closesAt: instant,
  opensUtcOffsetMin: Joi.number(),
  closesUtcOffsetMin: Joi.number(),
  openedAt: instant.allow(null),
  closedAt: instant.allow(null),
  lastCall: Joi.boolean(),
  breakEndsAt: instant.optional(),
})

const slotReply = replySchema<HoursSlot>({
  id: Joi.string(),
  venueId: Joi.string(),
  weekday: Joi.number(),
  start: Joi.string(),
  end: Joi.string(),
  weeks: Joi.array().items(Joi.number()).optional(),
  fortnightFrom: Joi.string().optional(),
})

const datedTimes = { date: Joi.string(), start: Joi.string(), end: Joi.string() }
const datedNightReply = replySchema<DatedNight>({
  ...datedTimes,
  requestOpenOffsetMin: Joi.number().optional(),
})

export const venueReply = replySchema<Venue>({
  id: Joi.string(),
  hostId: Joi.string(),
  hostName: Joi.string(),
  name: Joi.string(),
  addressText: Joi.string().allow(''),
  lat: Joi.number().unsafe(),
  lng: Joi.number().unsafe(),
  timezone: Joi.string(),
  utcOffsetMin: Joi.number(),
  requestOpenOffsetMin: Joi.number(),
  active: Joi.boolean(),
  createdAt: instant,
  hours: Joi.array().items(slotReply.optional()),
  skippedDates: Joi.array().items(Joi.string()),
  skippedSlots: Joi.array().items(replySchema<DatedTimes>(datedTimes).optional()),
  datedNights: Joi.array().items(datedNightReply.optional()),
  session: sessionReply.allow(null),
  rotation: Joi.boolean(),
  autoAccept: Joi.boolean(),
  showQueue: Joi.boolean(),
  hideExplicit: Joi.boolean(),
  listed: Joi.boolean(),
  twelveHour: Joi.boolean(),
  houseRules: Joi.string().allow(''),
  hiddenWords: Joi.array().items(Joi.string()).optional(),
  hiddenBy: obstacleReply.optional(),
  distanceKm: Joi.number().unsafe().optional(),
})

export const nightReply = replySchema<ComingNight>({
  ...datedTimes,
  opens: Joi.string(),
  skipped: Joi.boolean(),
  opensAt: instant,
  closesAt: instant,
})
