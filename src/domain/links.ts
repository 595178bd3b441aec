/** The link behind a venue's QR code. It opens the songbook, with or without an account. */
export const venueLink = (serverUrl: string, venueId: string): string =>
  `${serverUrl}/app/v/${venueId}`

export const stageLink = (serverUrl: string, stageKey: string): string =>
  `${serverUrl}/app/stage/${stageKey}`
