import { soonestFirst } from '@domain/queue'
import type { Singer, SongRequest } from '@domain/request'
import { counted } from '@domain/wording'
import { singerNames } from '@app/queue/singer-names'

export interface SingerRow extends Singer {
  /** The name that tells this singer from any namesake. */
  name: string
  counts: string
  /** Their next song and its place, or else what they are waiting for. */
  next: string
  upNext: boolean
}

function nextWords(request: SongRequest | undefined): string {
  if (!request) return 'Nothing waiting'
  const { title } = request.songSnapshot
  if (request.status === 'upnext') return title
  return request.status === 'accepted'
    ? `${title} · position ${request.position}`
    : `${title} · in the inbox`
}

export function singerRows(singers: Singer[], requests: SongRequest[]): SingerRow[] {
  const nameOf = singerNames(requests)
  const nextOf = new Map(
    soonestFirst(requests)
      .reverse()
      .map(request => [request.patronId, request]),
  )
  return singers.map(singer => {
    const next = nextOf.get(singer.patronId)
    return {
      ...singer,
      name: nameOf(singer),
      counts: `${counted(singer.requestCount, 'request')} · ${singer.sungCount} sung`,
      next: nextWords(next),
      // With nothing waiting, the mark holds nothing up.
      away: next?.away,
      upNext: next?.status === 'upnext',
    }
  })
}
