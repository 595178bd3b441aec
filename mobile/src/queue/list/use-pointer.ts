import { useEffect, useMemo, useRef, useState } from 'react'
import type { ViewProps } from 'react-native'
import { SECOND } from '@domain/time'

/** One tap or movement is usually followed by another within this time. */
const LINGERS_FOR = 2 * SECOND
/** A bound, in case the end of a press is never reported. */
const LONGEST_PRESS = 30 * SECOND
/** Long enough for the read that follows a write. */
const IGNORED_FOR = SECOND

export interface PointerWatch {
  /** For the view that holds the rows. */
  listeners: ViewProps
  /** Counts the pointer as gone for a moment, to let in a change that the host asked for. */
  ignoreBriefly(): void
}

/** Whether a finger or a moving mouse is on the rows, or was a moment ago. */
export function usePointerWatch(): [present: boolean, watch: PointerWatch] {
  const [present, setPresent] = useState(false)
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(leaving.current), [])

  const watch = useMemo<PointerWatch>(() => {
    let ignoredUntil = 0
    const stayFor = (duration: number): void => {
      clearTimeout(leaving.current)
      setPresent(duration > 0)
      leaving.current = setTimeout(() => setPresent(false), duration)
    }
    const press = (): void => stayFor(LONGEST_PRESS)
    const linger = (): void => stayFor(Date.now() < ignoredUntil ? 0 : LINGERS_FOR)
    return {
      listeners: {
        onTouchStart: press,
        onTouchMove: press,
        onTouchEnd: linger,
        onTouchCancel: linger,
        onPointerDown: press,
        onPointerUp: linger,
        onPointerMove: ({ nativeEvent }) => (nativeEvent.buttons ? press() : linger()),
        onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && stayFor(0),
      },
      ignoreBriefly() {
        ignoredUntil = Date.now() + IGNORED_FOR
        stayFor(0)
      },
    }
  }, [])

  return [present, watch]
}
