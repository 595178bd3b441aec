/** The link behind a venue's QR code. It opens the songbook, with or without an account. */
export const venueLink = (serverUrl: string, venueId: string): string =>
  `${serverUrl}/app/v/${venueId}`

export const stageLink = (serverUrl: string, stageKey: string): string =>
  `${serverUrl}/app/stage/${stageKey}`

/** Shows a venue's poster, ready to print, with or without an account. */
export const posterLink = (serverUrl: string, venueId: string): string =>
  `${serverUrl}/app/host/poster/${venueId}`

/** Whether an address means "this device", so that no other phone can follow a link to it. */
export const isLoopback = (serverUrl: string): boolean =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\]|0\.0\.0\.0)(:|\/|$)/i.test(serverUrl)
