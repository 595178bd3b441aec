import type { Flag } from '../db/flag'

export interface CallTables {
  /** A device belongs to a token, so signing out forgets it. */
  devices: { tokenHash: string; userId: string; pushId: string; platform: string }
  /** The running servers. One that stops renewing `seenAt` no longer vouches for anyone. */
  servers: { id: string; seenAt: number }
  /** Who is connected to which server. */
  presence: { userId: string; serverId: string; canAlert: Flag }
  /** One row for each recipient. */
  messages: { accountId: string; id: string; sessionId: string; text: string; sentAt: number }
  stageLinks: { venueId: string; stageKey: string }
}
