import { namesakeNumbers, numberedName, type Named } from '@domain/namesakes'
import type { SongRequest } from '@domain/request'

export type NameOf = (singer: Named) => string

/** Two people called John become "John (1)" and "John (2)". */
export function singerNames(requests: SongRequest[]): NameOf {
  const numberOf = namesakeNumbers(requests)
  return singer => numberedName(singer.singerName, numberOf(singer))
}
