// A browser moves a pulled element itself. The phones' animation libraries would run here on the
// thread that draws, and be a third of a patron's download.
import { useRef, type DOMAttributes, type PointerEvent, type RefObject } from 'react'

/** A shorter move is a tap. */
const STARTS_AFTER = 10
/** A flick counts for as far as it would travel in this time. */
const COASTS_MS = 100

const DIRECTIONS = {
  down: {
    along: (event: PointerEvent) => event.clientY,
    transform: (distance: number) => `translateY(${distance}px)`,
  },
  left: {
    along: (event: PointerEvent) => -event.clientX,
    transform: (distance: number) => `translateX(${-distance}px)`,
  },
}

/** Glides from `transform` to where the element's style puts it. */
export async function glideFrom(
  element: HTMLElement,
  transform: string,
  duration: number,
): Promise<void> {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return
  const timing = { duration, easing: 'ease-out' }
  await element.animate({ transform, offset: 0 }, timing).finished
}

interface Pull {
  direction: keyof typeof DIRECTIONS
  enabled: boolean
  motionMs: number
  /** How far the element can go. */
  reach(): number
  /** It was let go of past half of its reach, and stays at the end until `goBack`. */
  onPulled(arrived: Promise<void>, goBack: () => void): void
}

/** Gives the listeners for whatever `moved` is pulled by. */
export function usePull(
  moved: RefObject<HTMLElement | null>,
  { direction, enabled, motionMs, reach, onPulled }: Pull,
): DOMAttributes<HTMLElement> {
  const { along, transform } = DIRECTIONS[direction]
  const held = useRef<{ from: number; distance: number; speed: number; at: number }>(null)

  async function glideTo(distance: number): Promise<void> {
    const element = moved.current
    if (!element) return
    const from = element.style.transform || 'none'
    element.style.transform = distance === 0 ? '' : transform(distance)
    await glideFrom(element, from, motionMs)
  }
  const goBack = (): void => void glideTo(0)

  function follow(event: PointerEvent<HTMLElement>): void {
    const last = held.current
    if (!last || event.buttons === 0) return
    const distance = along(event) - last.from
    if (last.distance === 0 && distance < STARTS_AFTER) return
    // The pointer then clicks nothing inside, and is followed outside.
    event.currentTarget.setPointerCapture(event.pointerId)
    getSelection()?.removeAllRanges()
    const speed = (distance - last.distance) / Math.max(1, event.timeStamp - last.at)
    held.current = { from: last.from, distance, speed, at: event.timeStamp }
    moved.current!.style.transform = transform(Math.min(reach(), Math.max(0, distance)))
  }

  function release(event: PointerEvent): void {
    const last = held.current
    held.current = null
    if (!last?.distance) return
    const coasting = event.timeStamp - last.at < COASTS_MS ? last.speed * COASTS_MS : 0
    const isMeant = enabled && event.type === 'pointerup' && last.distance + coasting > reach() / 2
    if (isMeant) onPulled(glideTo(reach()), goBack)
    else goBack()
  }

  return {
    onPointerDown(event) {
      const start = { from: along(event), distance: 0, speed: 0, at: event.timeStamp }
      if (event.isPrimary) held.current = enabled ? start : null
    },
    onPointerMove: event => event.isPrimary && follow(event),
    onPointerUp: release,
    onPointerCancel: release,
  }
}
