import type { LiveEvent } from '@domain/events'
import { SECOND } from '@domain/time'
import { Peer } from './peer'

const SMALL_FETCH = { eachMs: 3, allWithinMs: SECOND }
/** A book is about 10 bytes a song, so this keeps a bar's downloads near 10 MB a second. */
const DOWNLOAD = { songsPerMs: 1000, allWithinMs: 30 * SECOND }
/** The venues of a town tend to open on the same minute, and one fetch shows them all. */
const MAP_GATHERS_MS = 500

/** How long the `index`th of `crowd` phones waits to hear an event that each will fetch after. */
function delayInCrowd(event: LiveEvent, index: number, crowd: number): number {
  const songs = event.type === 'songbook' ? (event.songsToDownload ?? 0) : 0
  const gap = Math.max(
    Math.min(SMALL_FETCH.eachMs, SMALL_FETCH.allWithinMs / crowd),
    Math.min(songs / DOWNLOAD.songsPerMs, DOWNLOAD.allWithinMs / crowd),
  )
  return (event.type === 'map' ? MAP_GATHERS_MS : 0) + index * gap
}

/** Tells a crowd a few at a time. Changes that come while a phone waits are one event. */
export class CrowdSender {
  private readonly waiting = new WeakMap<Peer, Set<string>>()

  send(topic: string, event: LiveEvent, crowd: ReadonlySet<Peer>): void {
    const name = `${topic} ${event.type}`
    for (const [index, peer] of [...crowd].entries()) {
      const waiting = this.waiting.get(peer) ?? new Set()
      if (waiting.has(name)) continue
      this.waiting.set(peer, waiting.add(name))
      const tell = (): void => {
        waiting.delete(name)
        peer.send(event)
      }
      setTimeout(tell, delayInCrowd(event, index, crowd.size)).unref()
    }
  }
}
