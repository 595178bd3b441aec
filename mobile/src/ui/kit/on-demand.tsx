import { useEffect, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react'
import { SECOND } from '@domain/time'

export interface Preloadable {
  /** Never fails: the part is asked for again when it is drawn. */
  preload(): void
}

/**
 * A part whose script a browser fetches when it is first drawn. React's `lazy` would hold its
 * fallback for 300 ms even when the script is at hand.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
): ComponentType<Props> & Preloadable {
  let loaded: ComponentType<Props> | undefined
  const fetchPart = async (): Promise<ComponentType<Props>> => (loaded = (await load()).default)

  function OnDemand(props: Props): ReactNode {
    const [{ Part, failure }, settle] = useState<{ Part?: typeof loaded; failure?: Error }>({
      Part: loaded,
    })
    useLayoutEffect(() => {
      if (Part) return
      fetchPart().then(
        part => settle({ Part: part }),
        error => settle({ failure: error }),
      )
    }, [Part])
    if (failure) throw failure
    return Part ? <Part {...props} /> : meanwhile
  }
  return Object.assign(OnDemand, { preload: () => void fetchPart().catch(() => undefined) })
}

/** Fetches what the next tap will need, once this screen `isReady` and has had time to be drawn. */
export function usePreload(parts: readonly Preloadable[], isReady = true): void {
  useEffect(() => {
    if (!isReady) return undefined
    const timer = setTimeout(() => parts.forEach(part => part.preload()), SECOND / 4)
    return () => clearTimeout(timer)
  }, [parts, isReady])
}
