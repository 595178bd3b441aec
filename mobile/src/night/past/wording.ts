import type { PastNight } from '@domain/past-night'
import { calendarDate, describeDate, describeInstant, type TimeStyle } from '@domain/time'
import type { Session } from '@domain/venue'
import { counted } from '@domain/wording'
import { serverNow } from '@app/lib/clock'

export const describePastDate = (date: string): string =>
  describeDate(date, calendarDate(serverNow(), 0))

/** From when requests really opened to when they really closed. */
export function describeSpan(session: Session, style?: TimeStyle): string {
  const opened = describeInstant(
    session.openedAt ?? session.opensAt,
    session.opensUtcOffsetMin,
    style,
  )
  const closed = describeInstant(
    session.closedAt ?? session.closesAt,
    session.closesUtcOffsetMin,
    style,
  )
  return `${opened}–${closed}`
}

export function describeTurnout({ sung, missed }: PastNight): string {
  if (missed > 0) return `${counted(sung, 'song')} sung, ${missed} still waiting at the close`
  return sung === 0 ? 'Nobody sang' : `${counted(sung, 'song')} sung`
}
