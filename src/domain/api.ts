export interface List<Item> {
  items: Item[]
  /** Present when there is another page. */
  next?: string
}

export interface ErrorBody {
  code: string
  /** Fit to show a user. */
  message: string
}

/** On every reply, in epoch milliseconds, so that the app can correct its own clock. */
export const SERVER_TIME_HEADER = 'x-server-time'
