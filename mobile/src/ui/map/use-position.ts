import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { distanceKm } from '@domain/geo'
import { locate, type Fix } from '../../state/position'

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
