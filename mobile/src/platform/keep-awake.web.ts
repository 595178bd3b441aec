import { useEffect } from 'react'

/** Browsers offer it only to pages that are served over HTTPS. */
export const CAN_KEEP_AWAKE: boolean = 'wakeLock' in navigator

export function useKeepAwake(): void {
  useEffect(() => {
    if (!CAN_KEEP_AWAKE) return
    let lock: Promise<WakeLockSentinel | null> | undefined
    // The browser drops the lock whenever the page is hidden, and may refuse it on a low battery.
    const take = (): void => {
      if (!document.hidden) lock = navigator.wakeLock.request('screen').catch(() => null)
    }
    take()
    document.addEventListener('visibilitychange', take)
    return () => {
      document.removeEventListener('visibilitychange', take)
      void lock?.then(sentinel => sentinel?.release())
    }
  }, [])
}
