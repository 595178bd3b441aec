export const geolocation: Geolocation = navigator.geolocation

/** On plain HTTP a browser refuses without asking, and no setting changes that. */
export const hasPositions: boolean = isSecureContext
