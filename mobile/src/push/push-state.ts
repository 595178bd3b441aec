import { create } from 'zustand'
import type { Alert } from './alert'
import type { Permission } from './push-service'

interface PushState {
  /** Null until the system has said. */
  permission: Permission | null
  connected: boolean
  alerts: Alert[]
  /** The singer has a live request. */
  waiting: boolean
  /** The venues that screens are showing. */
  watched: string[]
}

export const usePush = create<PushState>(() => ({
  permission: null,
  connected: false,
  alerts: [],
  waiting: false,
  watched: [],
}))
