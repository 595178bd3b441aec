// Drops a tap that was meant for what was there before. Only the place of the last tap is held
// back, and only for a moment, so someone who is quick and deliberate never waits.
import { useLayoutEffect, useState } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { TIMEOUT_MS } from '@app/api/http'
import { holdKeys } from '@app/platform/keyboard'
import { coverFromTaps, type Cover } from '@app/platform/tap-cover'
import { SIZE } from '@app/ui/tokens'

/** The longest double tap, and about the time it takes to stop a tap that is on its way. */
export const GUARD_MS = 500
/** The usual double tap, or double Enter. Nobody means two presses that are closer. */
export const QUICK_GUARD_MS = 250
/** How far the two taps of a double tap land apart. */
const REACH = SIZE.target / 2

type Point = NonNullable<Cover['centre']>

let lastTap: { point: Point | null; at: number } = { point: null, at: -Infinity }
let guarded: Cover | null = null
let lifting: ReturnType<typeof setTimeout> | undefined

const tappedWithin = (ms: number): boolean => performance.now() - lastTap.at < ms

function setGuard(cover: Cover | null, duration = GUARD_MS): void {
  guarded = cover
  coverFromTaps(cover)
  clearTimeout(lifting)
  if (cover) lifting = setTimeout(() => setGuard(null), duration)
}

function isGuarded({ x, y }: Point): boolean {
  if (!guarded?.centre) return guarded !== null
  return Math.max(Math.abs(x - guarded.centre.x), Math.abs(y - guarded.centre.y)) < REACH
}

/** A keyboard or a screen reader presses with no point. */
function pointOf(event: GestureResponderEvent | undefined): Point | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {}
  return x === 0 && y === 0 ? null : { x, y }
}

/** Whether a press counts. If so, another at the same place does not for `guardMs`. */
export function takeTap(event: GestureResponderEvent | undefined, guardMs = GUARD_MS): boolean {
  const point = pointOf(event)
  if (point && isGuarded(point)) return false
  lastTap = { point, at: performance.now() }
  if (guardMs === 0) return true
  if (point) setGuard({ centre: point, reach: REACH }, guardMs)
  else holdKeys(QUICK_GUARD_MS)
  return true
}

/** For when something else comes to lie under the finger, which a slow reply can do late. */
export function guardLastTap(): void {
  if (lastTap.point && tappedWithin(TIMEOUT_MS)) setGuard({ centre: lastTap.point, reach: REACH })
}

/** For a layer over the screen. If no tap brought it, the finger could be on its way to anywhere. */
export function useLayerGuard(): void {
  useLayoutEffect(() => {
    if (tappedWithin(GUARD_MS)) guardLastTap()
    else setGuard({ centre: null, reach: REACH })
    return guardLastTap
  }, [])
}

/** True for a moment after a control appears, or its `meaning` changes, through no tap. */
export function useJustChanged(meaning: string | null): boolean {
  const [justChanged, setJustChanged] = useState(false)
  useLayoutEffect(() => {
    const unasked = meaning !== null && !tappedWithin(GUARD_MS)
    setJustChanged(unasked)
    if (!unasked) return undefined
    const timer = setTimeout(() => setJustChanged(false), GUARD_MS)
    return () => clearTimeout(timer)
  }, [meaning])
  return justChanged
}
