import { singerNameKey, type SongRequest } from '@domain/request'

type Named = Pick<SongRequest, 'patronId' | 'singerName'>
export type NameOf = (singer: Named) => string

/** Two people called John become "John (1)" and "John (2)", in the order that they first asked. */
export function singerNames(requests: SongRequest[]): NameOf {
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
    return people.length > 1 && number > 0 ? `${singerName} (${number})` : singerName
  }
}
