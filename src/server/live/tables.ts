import type { Flag } from '../db/store'

declare module '../db/store' {
  interface Tables {
    /** The running servers. One that stops renewing `seenAt` no longer vouches for anyone. */
    servers: { id: string; seenAt: number }
    /** Who is connected to which server. */
    presence: { userId: string; serverId: string; canAlert: Flag }
  }
}
