import type { FederatedProblem, Role, User } from '@domain/account'
import { sentences } from '@app/lib/sentences'

const GUEST_LOSS =
  'You joined with only a name, so you cannot sign back in. You would lose your favourites and remembered keys, and get no alert for songs still in the queue.'

export const signOutWarning = (user: User): string | undefined =>
  user.signInMethod === 'guest' ? GUEST_LOSS : undefined

export function switchServerWarning(user: User | null, from: string, to: string): string {
  return sentences(
    `This link is for ${to}, and the app is using ${from}. Switch only if you trust it.`,
    to.startsWith('http:') && 'That address is not encrypted.',
    user && 'Switching signs you out.',
    user && signOutWarning(user),
  )
}

export const deletionWarning = ({ role }: User): string =>
  role === 'host'
    ? 'This closes any night that is running, and removes your profile, venues, songbook and requests for good.'
    : 'This takes you out of any queue, and removes your profile, requests and favourites for good.'

/** `problem` comes from a link, so it is never shown itself. */
export function describeProblem(problem: FederatedProblem | undefined): string {
  if (problem === 'cancelled') return 'Signing in was cancelled. Nothing has changed.'
  if (problem === 'expired') return 'That sign-in has run out. Please start again.'
  return 'The provider could not sign you in. Please try again.'
}

export const NAME_HINTS: Record<Role, string> = {
  patron: 'What the host calls out when it is your turn.',
  host: 'Patrons see it on your venues.',
}

export function describeAccount({ email, role, signInMethod }: User): string {
  if (signInMethod === 'guest') return 'Guest'
  return email ?? (role === 'host' ? 'Host' : 'Patron')
}
