import type { Role } from '@domain/account'
import { SECOND } from '@domain/time'
import { pause } from '@app/lib/async'
import { log } from '@app/lib/log'
import { appFile } from './server-address.web'
import { HAS_WORKER, readyWorker } from './service-worker.web'

const TYPING_PAUSE_MS = 400

let lastKeyAt = -Infinity
addEventListener('input', () => (lastKeyAt = performance.now()), { capture: true })

async function untilTypingPauses(): Promise<void> {
  while (performance.now() < lastKeyAt + TYPING_PAUSE_MS) await pause(TYPING_PAUSE_MS)
}

async function fetchScreens(role: Role): Promise<void> {
  const files: string[] = await (await fetch(appFile(`offline-${role}.json`))).json()
  // One at a time, so that they never crowd out a request on poor Wi-Fi.
  for (const file of files) {
    await untilTypingPauses()
    await (await fetch(appFile(file), { priority: 'low' })).blob()
  }
}

async function fetchAhead(role: Role): Promise<void> {
  await fetchScreens('patron')
  if (role === 'host') await fetchScreens('host')
}

const logFailure = (error: Error): void => log(`No offline copy: ${error.message}`)

/** Keeps the page, and from the first touch on the screens that this role may open next. */
export function keepOfflineCopy(role: Role): (() => void) | undefined {
  if (HAS_WORKER) readyWorker().catch(logFailure)
  const waiting = new AbortController()
  for (const touch of ['pointerup', 'keyup']) {
    addEventListener(
      touch,
      () => {
        waiting.abort()
        // Whatever that touch opens comes first.
        setTimeout(() => fetchAhead(role).catch(logFailure), SECOND)
      },
      { capture: true, signal: waiting.signal },
    )
  }
  return () => waiting.abort()
}
