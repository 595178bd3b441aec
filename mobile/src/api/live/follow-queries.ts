import type { Query } from '@tanstack/react-query'
import { create } from 'zustand'
import { MAX_WATCHED_VENUES, type Listening } from '@domain/events'
import { HOUR } from '@domain/time'
import { queryClient } from '@app/api/query-client'
import { isSame } from '@app/lib/changes'
import { onClockCorrection, serverNow } from '@app/lib/clock'
import { refresh } from './refresh'

/** The app's idea of the server's time can be this far ahead of the truth. */
const CLOCK_SLACK_MS = 400

const onScreen = (): Query[] => queryClient.getQueryCache().findAll({ type: 'active' })

type Watched = Pick<Listening, 'venueIds' | 'mapArea'>

/** Whose events the screens need, beyond the account's own. */
export const useWatched = create<Watched>(() => ({ venueIds: [] }))

function watchWhatIsShown(): void {
  const patterns = onScreen().flatMap(query => query.meta?.refresh?.on ?? [])
  const venueIds = patterns.flatMap(pattern => ('venueId' in pattern && pattern.venueId) || [])
  const watched = {
    venueIds: [...new Set(venueIds)].slice(-MAX_WATCHED_VENUES),
    mapArea: patterns.find(pattern => pattern.type === 'map')?.area,
  }
  if (!isSame(watched, useWatched.getState())) useWatched.setState(watched)
}

/** The server's time when each query last asked. What the clock changed before then, it has. */
const askedAt = new WeakMap<Query, number>()
const startedAt = new WeakMap<Query, number>()

function nextDue(query: Query): number {
  const { data, fetchStatus } = query.state
  if (data === undefined || fetchStatus !== 'idle') return Infinity
  const dues = (query.meta?.refresh?.instants?.(data) ?? []).flatMap(instant =>
    instant ? new Date(instant).getTime() + CLOCK_SLACK_MS : [],
  )
  return Math.min(...dues.filter(due => due > (askedAt.get(query) ?? Infinity)))
}

/** Has the server send the events of what is on screen, and refreshes what the clock outdates. */
export function followQueries(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function followClock(): void {
    const now = serverNow()
    for (const query of onScreen()) {
      if (nextDue(query) > now) continue
      askedAt.set(query, now)
      refresh(query.queryKey)
    }
    plan()
  }

  function plan(): void {
    clearTimeout(timer)
    const wait = Math.min(...onScreen().map(nextDue)) - serverNow()
    // Timers overflow at 25 days.
    if (wait < Infinity) timer = setTimeout(followClock, Math.min(wait, HOUR))
  }

  // Every drawing of a screen reports each of its queries, so they are looked at together.
  let isLookDue = false
  function lookSoon(): void {
    if (isLookDue) return
    isLookDue = true
    void Promise.resolve().then(() => {
      isLookDue = false
      watchWhatIsShown()
      plan()
    })
  }

  const stopCache = queryClient.getQueryCache().subscribe(change => {
    const query = change.query as Query
    if (change.type === 'observerResultsUpdated') return
    lookSoon()
    if (change.type !== 'updated') return
    if (change.action.type === 'fetch') startedAt.set(query, Date.now())
    else if (query.state.fetchStatus === 'idle' && startedAt.has(query)) {
      // Worked out afterwards, because the reply itself may have corrected the clock.
      askedAt.set(query, serverNow() - (Date.now() - startedAt.get(query)!))
      startedAt.delete(query)
    }
  })
  const stopClock = onClockCorrection(plan)

  return () => {
    clearTimeout(timer)
    stopCache()
    stopClock()
  }
}
