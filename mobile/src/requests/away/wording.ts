import { MAX_WAITING_REQUESTS, type SongRequest } from '@domain/request'
import { sentences } from '@app/lib/sentences'

export const LET_TWO_AHEAD = 'Let two go ahead'
export const GO_AWAY = "I'm away for now"

export const describeGivenWay = ({ away, position }: SongRequest): string =>
  away ? 'You are marked away. Your song will wait.' : `You are now number ${position}`

/** For a singer who cannot make their call. `makesRoom` would be cancelled. */
export const describeStepBack = (makesRoom: SongRequest | undefined): string =>
  sentences(
    'Go back two places, or have the song wait until you say that you are back.',
    makesRoom !== undefined &&
      `Either cancels ${makesRoom.songSnapshot.title}, since you can have only ${MAX_WAITING_REQUESTS} songs waiting.`,
  )
