import { serverUrl } from '../../app.json'

/** On a phone, a sub-path is only ever part of a server's address. */
export const SUB_PATH: string = ''
export const DEFAULT_SERVER_URL: string = serverUrl
export const CAN_CHANGE_SERVER: boolean = true
