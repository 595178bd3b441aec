import { useEffect } from 'react'
import { usePush } from './push-state'

/** Keeps `useVenue(venueId)` fresh for as long as the caller is mounted. */
export function useWatchVenue(venueId: string): void {
  useEffect(() => {
    usePush.setState(({ watched }) => ({ watched: [...watched, venueId] }))
    return () =>
      usePush.setState(({ watched }) => ({
        watched: watched.filter((_id, index) => index !== watched.indexOf(venueId)),
      }))
  }, [venueId])
}
