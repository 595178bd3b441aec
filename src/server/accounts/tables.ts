import type { Role } from '@domain/account'
import type { Flag } from '../db/flag'

export interface UserRow {
  id: string
  role: Role
  email: string | null
  passwordHash: string | null
  displayName: string
  pushEnabled: Flag
  createdAt: number
}

export interface SubscriptionRow {
  hostId: string
  productId: string
  maxVenues: number
  expiresAt: number
  originalTransactionId: string
}

export interface AccountTables {
  users: UserRow
  tokens: { hash: string; userId: string; lastUsedAt: number }
  subscriptions: SubscriptionRow
}
