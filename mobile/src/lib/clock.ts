import { useEffect, useReducer } from 'react'
import { create } from 'zustand'
import { SECOND } from '@domain/time'

const useSkew = create<number>(() => 0)

/** The server's time in epoch milliseconds, whatever this device's clock says. */
export const serverNow = (): number => Date.now() + useSkew.getState()

export const onClockCorrection = (listener: () => void): (() => void) => useSkew.subscribe(listener)

export function noteServerTime(serverTime: number, roundTripMs: number): void {
  const skew = serverTime - Date.now()
  // A reply is up to a round trip old, so only a larger difference is the clock's fault.
  if (Math.abs(skew - useSkew.getState()) > roundTripMs + SECOND / 4) useSkew.setState(skew)
}

/** `serverNow`, drawn again on each whole `stepMs` of the server's clock. */
export function useNow(stepMs: number): number {
  const skew = useSkew()
  const [ticks, tick] = useReducer((count: number) => count + 1, 0)
  useEffect(() => {
    const timer = setTimeout(tick, stepMs - (serverNow() % stepMs))
    return () => clearTimeout(timer)
  }, [stepMs, skew, ticks])
  return serverNow()
}
