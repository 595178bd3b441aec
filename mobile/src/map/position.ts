import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { distanceKm } from '@domain/geo'
import { MINUTE, SECOND } from '@domain/time'
import type { Coordinates } from '@domain/venue'
import { geolocation, hasPositions } from '@app/platform/geolocation'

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

/** Two fixes of one spot differ by this much, which must not move the map. */
const JITTER_KM = 0.1

const isSameSpot = (before: Fix | null, fix: Fix): boolean =>
  before !== null &&
  'position' in before &&
  'position' in fix &&
  distanceKm(before.position, fix.position) < JITTER_KM

/** Where the device is: found at first, on request, and on coming back to the app. */
export function usePosition(isVisible: boolean): [Fix | null, () => void] {
  const [fix, setFix] = useState<Fix | null>(null)
  const refresh = useCallback(() => {
    void locate('rough').then(found =>
      setFix(before => (isSameSpot(before, found) ? before : found)),
    )
  }, [])
  useEffect(refresh, [refresh])

  // Not after a refusal: on Android the permission prompt itself leaves the app and comes back.
  const follows = isVisible && fix !== null && 'position' in fix
  useEffect(() => {
    if (!follows) return undefined
    const listener = AppState.addEventListener('change', state => state === 'active' && refresh())
    return () => listener.remove()
  }, [follows, refresh])
  return [fix, refresh]
}
