import { setImmediate as nextTurn } from 'node:timers/promises'
import { tzOffset } from '@date-fns/tz'
import Joi from 'joi'
import { MAX_TOWN_QUERY_LENGTH, type FoundTown, type Town, type Timezone } from '@domain/town'
import { typedText } from '@domain/schemas/common'
import { latitude, longitude } from '@domain/schemas/venue'
import type { Coordinates } from '@domain/venue'
import type { Context } from '../context'
import { listOf, replySchema, type Api } from '../http/api'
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

export function placeRoutes(api: Api, context: Context): void {
  let opened: Towns | undefined
  const towns = (): Towns => (opened ??= new Towns())
  api.addHook('onClose', async () => opened?.close())

  api.get(
    '/places',
    {
      schema: {
        summary: 'Towns of 1,000 people or more by name, best first (GeoNames, CC BY 4.0)',
        querystring: searchQuery,
        response: { 200: listOf(foundReply) },
      },
    },
    async ({ query }) => ({ items: towns().search(query.q) }),
  )

  api.get(
    '/places/around',
    {
      schema: {
        summary: 'The largest towns around a point, to label a map (GeoNames, CC BY 4.0)',
        querystring: aroundQuery,
        response: { 200: listOf(townReply) },
      },
    },
    async ({ query }) => ({ items: towns().around(query, query.radiusKm) }),
  )

  api.get(
    '/timezones',
    {
      schema: {
        summary: 'Time zones by name, with their present UTC offsets',
        response: { 200: listOf(timezoneReply) },
      },
    },
    async () => {
      const now = new Date(context.now())
      const items: Timezone[] = []
      for (const name of [...towns().timezones(), 'UTC']) {
        items.push({ name, utcOffsetMin: tzOffset(name, now) })
        // The first use of each zone loads its rules, and other calls should not wait for them all.
        await nextTurn()
      }
      return { items }
    },
  )
}
