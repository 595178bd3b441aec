import { useEffect, useState } from 'react'
import type { ScreenState } from './screen-state'
import { onTap } from './taps.web'

/** Browsers offer it only to pages that are served over HTTPS, and Safari from 16.4. */
const HAS_WAKE_LOCK = 'wakeLock' in navigator

export function useKeepAwake(): ScreenState {
  const [state, setState] = useState<ScreenState>(HAS_WAKE_LOCK ? 'asking' : 'refused')
  useEffect(() => {
    if (!HAS_WAKE_LOCK) return
    const mounted = new AbortController()
    const { signal } = mounted
    let held: WakeLockSentinel | undefined
    const isHeld = (): boolean => held?.released === false

    async function take(): Promise<void> {
      if (document.hidden || isHeld()) return
      // Safari wants a tap first. A refusal in spite of one has another cause, such as a low battery.
      const wasTapped = navigator.userActivation?.isActive
      const lock = await navigator.wakeLock.request('screen').catch(() => null)
      if (signal.aborted || isHeld()) return lock?.release()
      if (!lock) return setState(wasTapped ? 'refused' : 'needsTap')
      held = lock
      setState('keptOn')
      // The browser drops the lock whenever the page is hidden, and may at any other time.
      lock.addEventListener('release', () => setState('needsTap'), { signal })
    }

    void take()
    document.addEventListener('visibilitychange', take, { signal })
    onTap(take, signal)
    return () => {
      mounted.abort()
      void held?.release()
    }
  }, [])
  return state
}
