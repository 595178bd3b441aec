import Joi from 'joi'
import { MAX_DATED_NIGHTS, MAX_DAYS_AHEAD } from '../nights'
import { asOneLine } from '../one-line'
import {
  MAX_OPEN_OFFSET,
  MAX_VENUE_NAME_LENGTH,
  MIN_OPEN_OFFSET,
  WEEKS_OF_A_MONTH,
  type DatedNightInput,
  type NightsQuery,
  type Slot,
  type VenueInput,
} from '../venue'
import {
  MAX_HIDDEN_WORD_LENGTH,
  MAX_HIDDEN_WORDS,
  MAX_HOUSE_RULES_LENGTH,
  MAX_HOUSE_RULES_LINES,
} from '../venue-settings'
import { typedLine, typedText } from './common'

const MAX_SLOTS = 70

export const clockReading = Joi.string()
  .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
  .messages({ 'string.pattern.base': '{{#label}} must be a time such as 20:00.' })

export const calendarDay = Joi.string()
  .pattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)
  .custom((date: string, { error }) =>
    new Date(date).getUTCDate() === Number(date.slice(8)) ? date : error('date.unreal'),
  )
  .messages({
    'string.pattern.base': 'Give the date as 2027-12-25.',
    'date.unreal': 'There is no such date as {{#value}}.',
  })

const times = {
  start: clockReading.required().label('Start'),
  end: clockReading.required().label('End'),
}

const slot = Joi.object<Slot, true>({
  weekday: Joi.number().integer().min(1).max(7).required().label('Weekday'),
  ...times,
  weeks: Joi.array()
    .items(Joi.number().valid(...WEEKS_OF_A_MONTH))
    .min(1)
    .max(MAX_SLOTS)
    .empty(null)
    .label('Weeks')
    .messages({
      'any.only': 'A week of the month is 1 to 4, or -1 for the last.',
      'array.min': 'Pick at least one week of the month.',
    }),
  fortnightFrom: calendarDay.empty(null),
})
  .oxor('weeks', 'fortnightFrom')
  .messages({ 'object.oxor': 'A slot has weeks of the month or every second week, and not both.' })

export const latitude = Joi.number().min(-90).max(90).unsafe().label('Latitude')
export const longitude = Joi.number().min(-180).max(180).unsafe().label('Longitude')

const houseRules = typedText(MAX_HOUSE_RULES_LENGTH)
  .allow('')
  .custom((text: string, { error }) => {
    const lines = text
      .split(/[\r\n]/)
      .map(asOneLine)
      .filter(Boolean)
    return lines.length > MAX_HOUSE_RULES_LINES ? error('string.lines') : lines.join('\n')
  })
  .label('House rules')
  .messages({ 'string.lines': `House rules can be at most ${MAX_HOUSE_RULES_LINES} lines.` })

const hiddenWords = Joi.array()
  .items(typedLine(MAX_HIDDEN_WORD_LENGTH).label('A hidden word'))
  .max(MAX_HIDDEN_WORDS)
  .label('Hidden words')

const fields = {
  name: typedLine(MAX_VENUE_NAME_LENGTH).label('Name'),
  addressText: typedLine(200).allow('').label('Address'),
  lat: latitude,
  lng: longitude,
  timezone: typedText(64).empty(null).label('Time zone'),
  requestOpenOffsetMin: Joi.number()
    .integer()
    .min(MIN_OPEN_OFFSET)
    .max(MAX_OPEN_OFFSET)
    .label('Request-open offset'),
  active: Joi.boolean().empty(null).label('Active'),
  hours: Joi.array().items(slot).max(MAX_SLOTS).label('Hours'),
  rotation: Joi.boolean().label('Keep the rotation fair'),
  autoAccept: Joi.boolean().label('Accept by itself'),
  showQueue: Joi.boolean().label('Show singers the queue'),
  hideExplicit: Joi.boolean().label('Hide explicit songs'),
  listed: Joi.boolean().label('Listed'),
  twelveHour: Joi.boolean().label('Times with am and pm'),
  hiddenWords,
  houseRules,
}

/** How the slots fit together is checked by `slotProblems`, which can name each one. */
export const venueSchema = Joi.object<VenueInput, true>({
  ...fields,
  name: fields.name.required(),
  addressText: fields.addressText.default(''),
  lat: latitude.required(),
  lng: longitude.required(),
  requestOpenOffsetMin: fields.requestOpenOffsetMin.default(0),
  hours: fields.hours.default([]),
})

export const venueChangeSchema = Joi.object<Partial<VenueInput>, true>(fields)

const openOffset = fields.requestOpenOffsetMin.empty(null)

export const datedNightSchema = Joi.object<DatedNightInput, true>({
  ...times,
  requestOpenOffsetMin: openOffset,
  keep: Joi.array().items(clockReading.label('A start to keep')).max(MAX_SLOTS),
})

const datedTimes = { date: calendarDay.required(), ...times }

export const nightsQuerySchema = Joi.object<NightsQuery, true>({
  timezone: fields.timezone.required(),
  requestOpenOffsetMin: fields.requestOpenOffsetMin.required(),
  hours: fields.hours.required(),
  datedNights: Joi.array()
    .items(Joi.object({ ...datedTimes, requestOpenOffsetMin: openOffset }))
    .max(MAX_DATED_NIGHTS),
  skippedDates: Joi.array()
    .items(calendarDay)
    .max(MAX_DAYS_AHEAD + 1),
  skippedSlots: Joi.array().items(Joi.object(datedTimes)).max(MAX_DATED_NIGHTS),
})
