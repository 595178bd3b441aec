export interface List<Item> {
  items: Item[]
  /** Present when there is another page. */
  next?: string
}

export interface Done {
  ok: boolean
}

/** What a `not_found` is about. */
export type MissingThing =
  | 'signInMethod'
  | 'venue'
  | 'session'
  | 'request'
  | 'patron'
  | 'singer'
  | 'song'
  | 'songbook'
  | 'shortCode'
  | 'phoneCheck'
  | 'stageLink'
  | 'helperCode'
  | 'partnerLink'

export interface ErrorBody {
  code: string
  /** Fit to show a user. */
  message: string
  /** With `not_found`, unless there is no such endpoint. */
  thing?: MissingThing
}

/** On every reply, in epoch milliseconds, so that the app can correct its own clock. */
export const SERVER_TIME_HEADER = 'x-server-time'
