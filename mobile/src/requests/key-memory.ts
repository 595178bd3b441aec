import { formatKey } from '@domain/key-change'
import { isSameChoice, MAX_KEY_CHANGE, type KeyAnswer, type PastSong } from '@domain/request'
import { isSameSong, type SongName } from '@domain/search/same-song'

const STEPS: Record<KeyAnswer, number> = { high: -1, right: 0, low: 1 }

/** The key to try after singing in `sungIn`. */
export const keyAfter = (sungIn: number, answer: KeyAnswer | null | undefined): number =>
  Math.max(-MAX_KEY_CHANGE, Math.min(MAX_KEY_CHANGE, sungIn + STEPS[answer ?? 'right']))

/** The last time that this song was asked for, in this host's book or another's. */
export const lastTimeOf = (
  latestFirst: PastSong[],
  song: SongName & { id: string },
): PastSong | undefined =>
  latestFirst.find(
    past => isSameSong(past, song) || isSameChoice(past, { ...song, songId: song.id }),
  )

/** The key on which a song's sheet opens. */
export const rememberedKey = (lastTime: PastSong | undefined): number =>
  lastTime ? keyAfter(lastTime.keyChange, lastTime.sung?.keyAnswer) : 0

const keyName = (keyChange: number): string =>
  keyChange === 0 ? 'the original key' : formatKey(keyChange)

/** Why the sheet opened on the key that it did. */
export function keyRemark(lastTime: PastSong | undefined, chosen: number): string | null {
  if (!lastTime) return null
  const key = keyName(lastTime.keyChange)
  switch (lastTime.sung?.keyAnswer) {
    case 'high':
      return `Last time ${key} was too high for you`
    case 'low':
      return `Last time ${key} was too low for you`
    case 'right':
      return `Last time ${key} was just right`
    case null:
      return `Last time you sang it in ${key}`
    case undefined:
      return lastTime.keyChange === chosen
        ? 'The key that you asked for last time'
        : `Last time: ${key}`
  }
}

/** What the figure means, for a singer who has never changed a key. */
export function keyAdvice(chosen: number): string {
  if (chosen === 0) return `Too high for you? Try ${formatKey(-2)}`
  return chosen < 0 ? 'The high notes get easier' : 'The low notes get easier'
}

export const describeNextKey = (sungIn: number, answer: KeyAnswer): string =>
  `Next time this song opens on ${keyName(keyAfter(sungIn, answer))}.`
