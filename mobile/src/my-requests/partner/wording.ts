import type { Partner } from '@domain/partner'

/** What a singer is told of their partner's answer, once there is one. */
export function describePartner({ name, answer }: Partner): string | null {
  switch (answer) {
    case 'joined':
      return `${name} has joined, and gets the call too.`
    case 'coming':
      return `${name} is on the way.`
    case 'declined':
      return `${name} has declined. The turn is still yours.`
    case null:
      return null
  }
}
