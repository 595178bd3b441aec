export const geolocation: Geolocation = navigator.geolocation

/** On plain HTTP a browser refuses without asking, and no setting changes that. */
export const hasPositions: boolean = isSecureContext

/** Asks the user nothing. Safari 15 cannot tell. */
export const arePositionsDenied = async (): Promise<boolean> =>
  (await navigator.permissions?.query({ name: 'geolocation' }))?.state === 'denied'
