import { useEffect, useState } from 'react'

const openOverlays = new Set<(isAside: boolean) => void>()

/** Whether an overlay must be out of the way. One that opens meanwhile, such as a call, is not. */
export function useStandsAside(): boolean {
  const [isAside, setAside] = useState(false)
  useEffect(() => {
    openOverlays.add(setAside)
    return () => void openOverlays.delete(setAside)
  }, [])
  return isAside
}

/** On iOS our overlays stay above all that the system presents, so they would cover its pickers. */
export function withSystemSheet<Result>(present: () => Promise<Result>): Promise<Result> {
  const covering = [...openOverlays]
  for (const setAside of covering) setAside(true)
  return present().finally(() => covering.forEach(setAside => setAside(false)))
}
