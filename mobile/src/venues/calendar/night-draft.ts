import { describeNight, MAX_DAYS_AHEAD, nightsOn } from '@domain/nights'
import { sharedMinutes, timesProblem } from '@domain/slots'
import { addDays } from '@domain/time'
import type { DatedNight, DatedNightInput, Night, Venue } from '@domain/venue'
import { isFilledIn, USUAL_NIGHT } from '@app/venues/week'

/** Without a request-open time, it follows its venue's. */
export type NightDraft = DatedNight

export function draftOfNight(venue: Venue, night: Night | undefined, today: string): NightDraft {
  const { start, end } = night ?? venue.hours.at(0) ?? USUAL_NIGHT
  const hasOwnOffset = night && night.requestOpenOffsetMin !== venue.requestOpenOffsetMin
  return {
    date: night?.date ?? today,
    start,
    end,
    ...(hasOwnOffset && { requestOpenOffsetMin: night.requestOpenOffsetMin }),
  }
}

export function dateProblem(date: string, today: string): string | null {
  if (date === '') return 'Pick a date.'
  // A browser lets a year run to six digits.
  const isAhead = date.length === 10 && date >= today && date < addDays(today, MAX_DAYS_AHEAD)
  return isAhead ? null : 'Pick a date in the next two years.'
}

export function draftProblem(draft: NightDraft, venue: Venue): string | null {
  if (!isFilledIn(draft)) return 'Set both a start and an end.'
  return timesProblem('The night', draft, draft.requestOpenOffsetMin ?? venue.requestOpenOffsetMin)
}

/** A changed night takes only its own place. A new one takes that of whichever it overlaps. */
export function planSave(
  draft: NightDraft,
  venue: Venue,
  changed: Night | undefined,
): { input: DatedNightInput; warning: string | null } {
  const { date, ...times } = draft
  const nights = nightsOn(venue, date)
  const replaced = nights.filter(night =>
    changed ? night.start === changed.start : sharedMinutes(night, draft) > 0,
  )
  const keep = nights.filter(night => !replaced.includes(night)).map(night => night.start)
  const lost = changed ? [] : replaced.filter(night => !night.skipped)
  const names = lost.map(night => describeNight(night, venue)).join(' and ')
  return { input: { ...times, keep }, warning: names ? `This takes the place of ${names}.` : null }
}
