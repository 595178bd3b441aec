import { tzOffset } from '@date-fns/tz'
import Joi from 'joi'
import { typedText } from '@domain/schemas/common'
import { latitude, longitude } from '@domain/schemas/venue'
import { MAX_TOWN_QUERY_LENGTH, type FoundTown, type Timezone, type Town } from '@domain/town'
import type { Coordinates } from '@domain/venue'
import { yieldToOthers } from '../common/background'
import { listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { Towns } from './towns'

const townFields = {
  name: Joi.string(),
  country: Joi.string(),
  lat: latitude,
  lng: longitude,
  timezone: Joi.string(),
}
const townReply = replySchema<Town>(townFields)
const foundReply = replySchema<FoundTown>({ ...townFields, whereabouts: Joi.string() })
const timezoneReply = replySchema<Timezone>({ name: Joi.string(), utcOffsetMin: Joi.number() })

const searchQuery = Joi.object<{ q: string }, true>({
  q: typedText(MAX_TOWN_QUERY_LENGTH).allow('').required().label('The town'),
})
const aroundQuery = Joi.object<Coordinates & { radiusKm: number }, true>({
  lat: latitude.required(),
  lng: longitude.required(),
  radiusKm: Joi.number().positive().required().label('The radius'),
})

let opened: Towns | undefined
/** The file is read-only, so it stays open from its first use until the process ends. */
const towns = (): Towns => (opened ??= new Towns())

export const townRoutes = defineRoutes(context => ({
  'GET /places': {
    summary: 'Towns of 1,000 people or more by name, best first (GeoNames, CC BY 4.0)',
    query: searchQuery,
    reply: listOf(foundReply),
    handle: async ({ query }) => ({ items: towns().search(query.q) }),
  },
  'GET /places/around': {
    summary: 'The largest towns around a point, to label a map (GeoNames, CC BY 4.0)',
    query: aroundQuery,
    reply: listOf(townReply),
    handle: async ({ query }) => ({ items: towns().around(query, query.radiusKm) }),
  },
  'GET /timezones': {
    summary: 'Time zones by name, with their present UTC offsets',
    reply: listOf(timezoneReply),
    async handle() {
      const now = new Date(context.now())
      const items: Timezone[] = []
      for (const name of [...towns().timezones(), 'UTC']) {
        items.push({ name, utcOffsetMin: tzOffset(name, now) })
        // The first use of each zone loads its rules, and other calls should not wait for them all.
        await yieldToOthers()
      }
      return { items }
    },
  },
}))
