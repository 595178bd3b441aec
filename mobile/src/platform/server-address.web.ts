/** A page talks only to the server that sent it. */
export const DEFAULT_SERVER_URL: string = location.origin
export const CAN_CHANGE_SERVER: boolean = false
