import type { OpenPocketPlayer } from './pocket-device'

/** Android has its foreground service, and the iOS app has no audio that would keep it running. */
export const openPocketPlayer: OpenPocketPlayer | null = null
