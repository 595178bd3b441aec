import { Platform } from 'react-native'
import type { Device } from '@domain/call'
import { accountStorage } from '@app/api/current-account'
import { newId } from '@app/lib/new-id'
import { storage } from '@app/platform/storage'
import type { AlertMemory } from './alert-presenter'

const PUSH_ID = 'push-id'
const MEMORY = 'alerts'

export async function describeDevice(): Promise<Device> {
  const pushId = (await storage.getItem(PUSH_ID)) ?? newId()
  await storage.setItem(PUSH_ID, pushId)
  return { pushId, platform: Platform.OS }
}

/** Storage that fails costs at most a second ring, so it must not stop the alerts. */
export async function loadAlertMemory(): Promise<AlertMemory> {
  const stored = await accountStorage()
    .getItem(MEMORY)
    .catch(() => null)
  return stored ? (JSON.parse(stored) as AlertMemory) : { sounded: [], closed: [] }
}

export const saveAlertMemory = (memory: AlertMemory): void =>
  void accountStorage()
    .setItem(MEMORY, JSON.stringify(memory))
    .catch(() => undefined)
