import { create } from 'zustand'

/** The venue whose link a signed-out person followed. Signing in, by any way, leads there. */
export const useInvitedVenueId = create<string | null>(() => null)
