import { useLayoutEffect, useRef, type RefObject } from 'react'

/** For an effect that must not run again when `value` changes. `useEffectEvent` goes stale in a `memo`. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value)
  useLayoutEffect(() => {
    latest.current = value
  })
  return latest
}
