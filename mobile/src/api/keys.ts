/** The query keys that more than one feature reads or refreshes. A prefix covers all below it. */
export const keys = {
  myRequests: ['requests', 'mine'],
  pastSongs: ['requests', 'history'],

  /** Everything that a host sees of their nights. */
  nights: ['night'],
  tonight: (venueId: string) => ['night', 'tonight', venueId],
  /** Everything about one session: its requests, its singers, and so on. */
  session: (sessionId: string) => ['night', 'session', sessionId],

  venues: ['venues'],
  myVenues: ['venues', 'mine'],
  venue: (venueId: string) => ['venues', 'one', venueId],

  /** Everything read from any songbook. */
  songs: ['songs'],
  subscription: ['subscription'],
} as const
