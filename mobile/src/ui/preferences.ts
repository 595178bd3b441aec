import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { DistanceUnit } from '@domain/map/nearby'
import { serverNow } from '@app/lib/clock'
import { storage } from '@app/platform/storage'

export type ThemeChoice = 'system' | 'light' | 'dark'

interface Preferences {
  theme: ThemeChoice
  /** The venue that a host last picked on the Dashboard. */
  hostVenueId: string | null
  hostVenuePickedAt: number
  distanceUnit: DistanceUnit
  /** The venues whose poster has been opened here, which ticks off a step of setting up. */
  postersSeen: string[]
  /** Whether a phone has passed Connect phones here, or the host has skipped it. */
  isPhonesStepOver: boolean
  /** Whether single keys work the queue. */
  shortcuts: boolean
}

/** Choices that belong to this device. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      hostVenueId: null,
      hostVenuePickedAt: 0,
      distanceUnit: 'km',
      postersSeen: [],
      isPhonesStepOver: false,
      shortcuts: true,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    },
  ),
)

export const pickHostVenue = (hostVenueId: string): void =>
  void usePreferences.setState({ hostVenueId, hostVenuePickedAt: serverNow() })
