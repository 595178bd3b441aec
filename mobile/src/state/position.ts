import { MINUTE, SECOND } from '@domain/time'
import type { Coordinates } from '@domain/venue'
import { geolocation, hasPositions } from '../platform/geolocation'

export type Fix = { position: Coordinates } | { failure: 'denied' | 'unavailable' | 'insecure' }

const PERMISSION_DENIED = 1

/** Indoors, a recent fix from Wi-Fi comes at once and one from satellites may never come. */
const ACCURACY = {
  rough: { enableHighAccuracy: false, maximumAge: 2 * MINUTE, timeout: 15 * SECOND },
  exact: { enableHighAccuracy: true, maximumAge: 10 * SECOND, timeout: 10 * SECOND },
}

/** Asks for permission if need be. A position is never logged. */
export async function locate(accuracy: keyof typeof ACCURACY): Promise<Fix> {
  if (!hasPositions) return { failure: 'insecure' }
  const fix = await new Promise<Fix>(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ position: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code }) => resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      ACCURACY[accuracy],
    ),
  )
  const mayDoWithLess = accuracy === 'exact' && 'failure' in fix && fix.failure === 'unavailable'
  return mayDoWithLess ? locate('rough') : fix
}
