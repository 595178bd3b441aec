import { singerNameKey, type SongRequest } from './request'

export type Named = Pick<SongRequest, 'patronId' | 'singerName'>

export type NumberOf = (singer: Named) => number | undefined

/** People who share a name are numbered from 1, in the order that they first asked. */
export function namesakeNumbers(requests: (Named & { createdAt: string | number })[]): NumberOf {
  const namesakes = new Map<string, string[]>()
  const oldestFirst = [...requests].sort(
    (first, second) =>
      Number(first.createdAt > second.createdAt) - Number(first.createdAt < second.createdAt),
  )
  for (const { patronId, singerName } of oldestFirst) {
    const name = singerNameKey(singerName)
    const people = namesakes.get(name) ?? []
    if (!people.includes(patronId)) namesakes.set(name, [...people, patronId])
  }
  return ({ patronId, singerName }) => {
    const people = namesakes.get(singerNameKey(singerName)) ?? []
    const number = people.indexOf(patronId) + 1
    return people.length > 1 && number > 0 ? number : undefined
  }
}

export const numberedName = (singerName: string, number: number | undefined): string =>
  number === undefined ? singerName : `${singerName} (${number})`
