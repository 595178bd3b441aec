import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { storage } from '../platform/storage'

export type ThemeChoice = 'system' | 'light' | 'dark'

interface Preferences {
  theme: ThemeChoice
  /** The venue that a host last picked on the Dashboard. */
  hostVenueId: string | null
}

/** Choices that belong to this device. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', hostVenueId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
)
