import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { CALENDAR_DAYS_AT_FIRST, type CalendarNight } from '@domain/calendar'
import { nightsOn } from '@domain/nights'
import { MINUTE } from '@domain/time'
import type { DatedNightInput, DatedTimes, Venue } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { saveText } from '@app/platform/files'
import {
  clearDatedNights,
  exportCalendar,
  fetchCalendar,
  setDatedNight,
  skipNight,
  unskipNight,
} from '@app/venues/api'
import { venueKeys } from '@app/venues/keys'
import { findChanged, REFRESHES, remember } from '@app/venues/saved-venue'

export const useCalendar = ({
  days = CALENDAR_DAYS_AT_FIRST,
  enabled = true,
}): UseQueryResult<CalendarNight[]> =>
  useDeclared(
    declareQuery({
      key: venueKeys.calendar(days),
      fetch: () => fetchCalendar(http, days),
      refresh: { on: [{ type: 'venue' }], everyMs: MINUTE },
      stored: days === CALENDAR_DAYS_AT_FIRST,
    }),
    { enabled, placeholderData: keepPreviousData },
  )

export const useNightOff = (venueId: string, { date, start }: DatedTimes): Write<boolean, Venue> =>
  useWrite(
    (off: boolean) => (off ? skipNight : unskipNight)(http, venueId, date, start).then(remember),
    REFRESHES,
    off =>
      findChanged(venueId, venue =>
        nightsOn(venue, date).some(night => night.start === start && night.skipped === off),
      ),
  )

export const useSetNight = (venueId: string, date: string): Write<DatedNightInput, Venue> =>
  useWrite(
    (input: DatedNightInput) => setDatedNight(http, venueId, date, input).then(remember),
    REFRESHES,
    ({ start, end, requestOpenOffsetMin }) =>
      findChanged(venueId, venue =>
        nightsOn(venue, date).some(
          night =>
            night.dated &&
            !night.skipped &&
            night.start === start &&
            night.end === end &&
            night.requestOpenOffsetMin === (requestOpenOffsetMin ?? venue.requestOpenOffsetMin),
        ),
      ),
  )

export const useClearDate = (venueId: string, date: string): Write<void, Venue> =>
  useWrite(
    () => clearDatedNights(http, venueId, date).then(remember),
    REFRESHES,
    () => findChanged(venueId, venue => !venue.datedNights.some(night => night.date === date)),
  )

/** Gives false if the host backs out of saving it. */
export const useExportCalendar = (): Write<void, boolean> =>
  useWrite(async () => saveText('karaoke-nights.ics', await exportCalendar(http), 'text/calendar'))
