import { SECOND } from '@domain/time'
import type { Notice } from '../db/store'

const QUIET_FOR = 10 * SECOND

/**
 * A book that changes in many steps is announced once, so that phones download it once: at the
 * last step, or when the steps have stopped without one.
 */
export class HeldNotices {
  private readonly timers = new Map<string, NodeJS.Timeout>()

  constructor(private readonly forward: (notice: Notice) => void) {}

  pass({ topic, event }: Notice): void {
    if (event.type !== 'songbook') return this.forward({ topic, event })
    const { moreToCome, ...told } = event
    const release = (): void => {
      this.timers.delete(topic)
      this.forward({ topic, event: told })
    }
    clearTimeout(this.timers.get(topic))
    if (moreToCome) this.timers.set(topic, setTimeout(release, QUIET_FOR).unref())
    else release()
  }
}
