import { describeNight } from '@domain/nights'
import { describeSlot, inWeekOrder } from '@domain/slots'
import { describeInstant, type TimeStyle } from '@domain/time'
import type { Session, Venue } from '@domain/venue'

export const closingTime = (session: Session, style?: TimeStyle): string =>
  describeInstant(session.closesAt, session.closesUtcOffsetMin, style)

/** A line for each slot, and then for each night on one date. */
export const describeHours = (venue: Venue): string =>
  [
    ...inWeekOrder(venue.hours).map(slot => describeSlot(slot, venue)),
    ...venue.datedNights.map(night => describeNight(night, venue)),
  ].join('\n') || 'No nights planned'
