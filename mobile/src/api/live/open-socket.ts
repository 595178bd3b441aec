import type { Socket } from './connection'

export const openSocket = (url: string): Socket => new WebSocket(url) as unknown as Socket
