import Joi from 'joi'
import { CALENDAR_DAYS_AT_FIRST, MAX_CALENDAR_DAYS, type CalendarNight } from '@domain/calendar'
import { identifier } from '@domain/schemas/common'
import {
  clockReading,
  datedNightSchema,
  calendarDay,
  nightsQuerySchema,
} from '@domain/schemas/venue'
import type { Venue } from '@domain/venue'
import type { Command, Context } from '../db/context'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes, type Routes } from '../http/routes'
import type { Actor } from './access'
import { calendarOf, exportCalendar } from './calendar'
import { clearDatedNights, setDatedNight, skipNight } from './dates'
import { lockVenueFor } from './lock'
import { readHostVenues, readVenue } from './read'
import { nightReply, venueReply } from './replies'
import { comingNights } from './schedule'
import type { VenueRow } from './tables'

const dateParams = Joi.object<{ id: string; date: string }, true>({
  id: identifier().required(),
  date: calendarDay.required(),
})

const skipQuery = Joi.object<{ start?: string }, true>({ start: clockReading.label('Start') })

const daysQuery = (unlessGiven: number): Joi.ObjectSchema<{ days: number }> =>
  Joi.object<{ days: number }, true>({
    days: Joi.number().integer().min(1).max(MAX_CALENDAR_DAYS).default(unlessGiven),
  })

const calendarNightReply = replySchema<CalendarNight>({
  venueId: Joi.string(),
  date: Joi.string(),
  start: Joi.string(),
  end: Joi.string(),
  requestOpenOffsetMin: Joi.number(),
  dated: Joi.boolean(),
  skipped: Joi.boolean(),
  startsAt: instant,
  opensAt: instant,
  closesAt: instant,
  clashesWith: Joi.array().items(Joi.string()),
})

async function changeDates(
  context: Context,
  actor: Actor,
  venueId: string,
  change: (command: Command, venue: VenueRow) => Promise<void>,
): Promise<Venue> {
  await context.command(async command =>
    change(command, await lockVenueFor(command, actor, venueId, 'manage')),
  )
  return readVenue(context, actor, venueId)
}

const skipRoute = (
  context: Context,
  isSkipped: boolean,
): Omit<Extract<Routes['PUT /venues/:id/skips/:date'], { handle: unknown }>, 'summary'> => ({
  access: 'host',
  params: dateParams,
  query: skipQuery,
  reply: venueReply,
  handle: ({ caller, params, query }) =>
    changeDates(context, caller, params.id, (command, venue) =>
      skipNight(command, venue, { ...params, ...query }, isSkipped),
    ),
})

export const hoursRoutes = defineRoutes(context => ({
  'PUT /venues/:id/skips/:date': {
    summary: 'Skip the nights of one date, or only the one at `start`',
    ...skipRoute(context, true),
  },
  'DELETE /venues/:id/skips/:date': {
    summary: 'Hold a skipped night after all',
    ...skipRoute(context, false),
  },
  'PUT /venues/:id/dates/:date': {
    summary: 'Add a night on one date, or put it in place of the usual hours',
    access: 'host',
    params: dateParams,
    body: datedNightSchema,
    reply: venueReply,
    handle: ({ caller, params, body }) =>
      changeDates(context, caller, params.id, (command, venue) =>
        setDatedNight(command, venue, params.date, body),
      ),
  },
  'DELETE /venues/:id/dates/:date': {
    summary: 'Put a date back to its usual hours, or to none',
    access: 'host',
    params: dateParams,
    reply: venueReply,
    handle: ({ caller, params }) =>
      changeDates(context, caller, params.id, (command, venue) =>
        clearDatedNights(command, venue, params.date),
      ),
  },
  'POST /nights': {
    summary: 'The next nights that some hours give. Nothing is stored',
    access: 'host',
    body: nightsQuerySchema,
    reply: listOf(nightReply),
    handle: async ({ body }) => ({ items: comingNights(body, context.now()) }),
  },
  'GET /calendar': {
    summary: "The coming nights of all the host's active venues, with their clashes",
    access: 'host',
    query: daysQuery(CALENDAR_DAYS_AT_FIRST),
    reply: listOf(calendarNightReply),
    handle: async ({ caller, query }) => ({
      items: calendarOf(await readHostVenues(context, caller.id), context.now(), query.days),
    }),
  },
  'GET /calendar/export': {
    summary: 'The coming nights as text/calendar',
    access: 'host',
    query: daysQuery(MAX_CALENDAR_DAYS),
    reply: Joi.string(),
    async handle({ caller, query }, reply) {
      const text = exportCalendar(
        await readHostVenues(context, caller.id),
        context.now(),
        query.days,
      )
      void reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="karaoke-nights.ics"')
      return text
    },
  },
}))
