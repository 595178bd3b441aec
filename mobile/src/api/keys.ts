/**
 * Every query's key. A write names those that it outdates, and a prefix covers all below it. Keys
 * are stored on the device, so one that changes needs a step in `state/upgrade-storage.ts`.
 */
export const keys = {
  profile: ['profile'],
  subscription: ['subscription'],
  signInOptions: ['sign-in', 'options'],
  invitation: (venueId: string) => ['sign-in', 'invitation', venueId],

  myRequests: ['requests', 'mine'],
  pastSongs: ['requests', 'history'],
  repeats: (sessionId: string | undefined) => ['repeats', sessionId],
  favourites: ['favourites'],

  /** Everything that a host sees of their nights. */
  nights: ['night'],
  tonight: (venueId: string) => ['night', 'tonight', venueId],
  blocked: ['night', 'blocked'],
  /** Everything about one session: its requests, its singers, and so on. */
  session: (sessionId: string) => ['night', 'session', sessionId],
  sessionRequests: (sessionId: string) => ['night', 'session', sessionId, 'requests'],
  singers: (sessionId: string) => ['night', 'session', sessionId, 'singers'],
  restoreOffer: (sessionId: string) => ['night', 'session', sessionId, 'restore-offer'],
  newcomerPause: (sessionId: string) => ['night', 'session', sessionId, 'newcomer-pause'],
  reach: (sessionId: string) => ['night', 'session', sessionId, 'reach'],
  stageLink: (venueId: string) => ['stage-link', venueId],
  stage: (stageKey: string) => ['stage', stageKey],

  venues: ['venues'],
  myVenues: ['venues', 'mine'],
  venue: (venueId: string) => ['venues', 'one', venueId],
  venueSearches: ['venues', 'near'],
  venuesNear: (origin: object | undefined) => ['venues', 'near', origin],
  nightsPreview: (hours: object) => ['nights-preview', hours],

  /** Everything read from any songbook. */
  songs: ['songs'],
  book: (source: string) => ['songs', 'book', source],
  songCount: ['songs', 'count'],
  lastImport: ['songs', 'last-import'],
  deletions: ['songs', 'deletions'],
  currentBook: ['current-songbook'],
  songSearch: (venueId: string | undefined, words: string | false) => [
    'song-search',
    venueId,
    words,
  ],

  placeSearch: (words: string) => ['places', 'search', words],
  placesAround: (centre: object, radiusKm: number) => ['places', 'around', centre, radiusKm],
  timezones: ['timezones'],

  /** Which queries the server last answered with a 404. */
  gone: ['gone'],
} as const
