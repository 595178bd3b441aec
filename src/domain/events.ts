/** What the server sends over `/events`. */
export type LiveEvent =
  | { type: 'ready' }
  /** To the singer who is called. */
  | { type: 'upnext'; requestId: string }
  /** To a patron, when one of their requests changed status or position. */
  | { type: 'status' }
  /** To the host and the stage screen, when anything changed in a session. */
  | { type: 'queue'; sessionId: string }
  /** To those who are looking at a venue, when it or its session changed. */
  | { type: 'venue'; venueId: string }
  /** To an account's connections, which check their tokens and end if those are gone. */
  | { type: 'revoked' }
