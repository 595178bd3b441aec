import type { Instant } from './time'

export type Role = 'patron' | 'host'

export const MAX_NAME_LENGTH = 30

export interface User {
  id: string
  role: Role
  displayName: string
  /** Null for a guest. */
  email: string | null
  pushEnabled: boolean
  createdAt: Instant
}

export interface SignIn {
  token: string
  user: User
}

export interface SignUpInput {
  email: string
  password: string
  role: Role
  displayName?: string
}
