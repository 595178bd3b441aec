/** A browser remembers a script that it failed to fetch until the page is loaded again. */
export function restartPage(): void {
  location.reload()
}

const LAST_RESTART = 'restarted-at'
const LOOP_WITHIN_MS = 10_000

/** For a restart that nobody asked for. False if the last one has only just failed to help. */
export function restartPageOnce(): boolean {
  if (Date.now() - Number(sessionStorage.getItem(LAST_RESTART)) < LOOP_WITHIN_MS) return false
  sessionStorage.setItem(LAST_RESTART, String(Date.now()))
  restartPage()
  return true
}
