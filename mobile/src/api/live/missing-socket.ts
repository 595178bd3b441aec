import { http } from '@app/api/client'
import { isOnline, useConnection } from '@app/api/online'
import { refreshListenersOf } from './refresh'

/** Fewer can fail while a server restarts. */
const BLOCKED_AFTER_TRIES = 3

/** Keeps the staff's queue moving while the live connection cannot be made, and finds out why. */
export class MissingSocket {
  /** Replaced at each connection, so that a late answer counts against no later one. */
  private tries = { failed: 0 }

  /** These come every second or two while the app is in front. */
  async noteFailedTry(): Promise<void> {
    const { tries } = this
    if (!isOnline()) return
    refreshListenersOf(['queue', 'profile'])
    if (useConnection.getState().socketBlocked) return
    try {
      await http.get('/health')
      tries.failed += 1
    } catch {
      tries.failed = 0
    }
    if (tries === this.tries && tries.failed >= BLOCKED_AFTER_TRIES) {
      useConnection.setState({ socketBlocked: true })
    }
  }

  reset(): void {
    this.tries = { failed: 0 }
    useConnection.setState({ socketBlocked: false })
  }
}
