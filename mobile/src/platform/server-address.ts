import { serverUrl } from '../../app.json'

export const DEFAULT_SERVER_URL: string = serverUrl
export const CAN_CHANGE_SERVER: boolean = true
