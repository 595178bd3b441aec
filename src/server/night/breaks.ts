import { LONGEST_BREAK_MIN } from '@domain/on-stage'
import { MINUTE } from '@domain/time'
import type { Command } from '../db/context'
import { badInput, conflict } from '../http/refusal'
import { setDueBy } from '../venues'
import type { LockedNight } from './lock'
import { clearStage } from './on-stage'
import { requireOpen, saveSession } from './sessions'
import type { SessionRow } from './tables'
import { tellCalledSinger } from './tell'

/** Starts a break, or moves the end of the one that is on. */
export async function setBreak(
  command: Command,
  night: LockedNight,
  breakEndsAt: number,
): Promise<SessionRow> {
  const { venue, session } = night
  requireOpen(session)
  if (breakEndsAt <= command.now) throw badInput('A break must end in the future.')
  if (breakEndsAt > command.now + LONGEST_BREAK_MIN * MINUTE) {
    throw badInput(`A break must end within ${LONGEST_BREAK_MIN} minutes.`)
  }
  if (breakEndsAt >= session.closesAt) {
    throw conflict(
      'break_past_close',
      'The night would close during that break. Take a shorter one, or extend the night first.',
    )
  }
  await clearStage(command, night)
  await tellCalledSinger(command, session.id)
  await setDueBy(command, venue, breakEndsAt)
  return saveSession(command, { venue, session: { ...session, breakEndsAt } })
}

export async function endBreak(
  command: Command,
  { venue, session }: LockedNight,
): Promise<SessionRow> {
  if (session.breakEndsAt === null) return session
  await tellCalledSinger(command, session.id)
  const resumedAt = Math.min(session.breakEndsAt, command.now)
  return saveSession(command, { venue, session: { ...session, breakEndsAt: null, resumedAt } })
}
