import { create } from 'zustand'
import type { Alert } from './alert'
import type { Permission } from './push-service'

interface PushState {
  /** Null until the system has said. */
  permission: Permission | null
  connected: boolean
  /** A browser makes no sound on a page that has not been tapped since it loaded. */
  soundNeedsTap: boolean
  alerts: Alert[]
  /** The singer has a live request. */
  waiting: boolean
}

export const usePush = create<PushState>(() => ({
  permission: null,
  connected: false,
  soundNeedsTap: false,
  alerts: [],
  waiting: false,
}))
