import { AppState } from 'react-native'
import { useAccount } from '@app/api/current-account'
import { serverNow } from '@app/lib/clock'
import type { MediaCard, OpenPocketPlayer } from '@app/platform/pocket-device'
import { openPocketPlayer } from '@app/platform/pocket-player'
import { storage } from '@app/platform/storage'
import { usePush } from '@app/alerts/hooks'
import { mediaCardFor } from './media-card'
import { PocketRing } from './pocket-ring'
import { TEST_RESULTS } from './ring-test'

/** It is true of the device, whoever is signed in. */
const RESULT = 'pocket-test'

function readCard(): MediaCard | null {
  const { awaited, alerts, connected } = usePush.getState()
  if (!awaited || !useAccount.getState().user?.pushEnabled) return null
  return mediaCardFor(awaited, alerts, connected, serverNow())
}

function createPocket(openPlayer: OpenPocketPlayer): PocketRing {
  const ring = new PocketRing({
    openPlayer,
    readCard,
    isInFront: () => AppState.currentState === 'active',
    isConnected: () => usePush.getState().connected,
    saveResult: result => void storage.setItem(RESULT, result).catch(() => undefined),
    onChange: pocketState => usePush.setState({ pocket: ring, pocketState }),
  })
  usePush.subscribe(() => ring.update())
  AppState.addEventListener('change', () => ring.noteAppState())
  storage.getItem(RESULT).then(
    stored => {
      const result = TEST_RESULTS.find(known => known === stored)
      if (result) ring.restore(result)
    },
    () => undefined,
  )
  return ring
}

/** Null in the phone apps. */
export const pocket: PocketRing | null = openPocketPlayer && createPocket(openPocketPlayer)
