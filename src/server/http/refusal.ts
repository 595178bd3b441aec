import type { MissingThing } from '@domain/api'

/** An answer that is no fault of the server. Its message is fit to show a user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Sent beside `code` and `message`, for a client to act on. */
    readonly details: object = {},
  ) {
    super(message)
  }
}

export const badInput = (message: string, code = 'bad_input'): Refusal =>
  new Refusal(400, code, message)

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Please sign in again.')

export const forbidden = (message: string, code = 'forbidden'): Refusal =>
  new Refusal(403, code, message)

const NOT_FOUND: Record<MissingThing, string> = {
  signInMethod: 'That way to sign in was not found.',
  venue: 'That venue was not found.',
  session: 'That session was not found.',
  request: 'That request was not found.',
  patron: 'That patron was not found.',
  singer: 'That singer was not found.',
  song: 'That song was not found.',
  songbook: 'That songbook was not found.',
  shortCode: 'No venue has that code. Check it against the poster.',
  phoneCheck: 'That test code is out of date. Show a new one under Connect phones.',
  partnerLink: 'That link has been used, or its request is over.',
  helperCode: 'That code is wrong, used or out of date. Ask the host for a new invitation.',
  stageLink: 'That stage link was not found.',
}

/** Also for what belongs to someone else, so that ids cannot be probed. */
export const notFound = (thing: MissingThing): Refusal =>
  new Refusal(404, 'not_found', NOT_FOUND[thing], { thing })

export const conflict = (code: string, message: string, details?: object): Refusal =>
  new Refusal(409, code, message, details)

export class TooFast extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'too_fast', `That is too much at once. Try again in ${retryAfterSeconds} s.`)
  }
}
