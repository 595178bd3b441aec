import { storage } from '@app/platform/storage'

/** Raise it when the shape of anything stored changes, and add the step to `upgrade-storage.ts`. */
const FORMAT = 2

/** What the keys of every format and every account start with. */
export const ACCOUNT_DATA = 'account-'

const prefixOf = (owner: string): string => `${ACCOUNT_DATA}${FORMAT} ${owner} `

export type AccountStorage = Pick<typeof storage, 'getItem' | 'setItem' | 'removeItem'>

/**
 * One account's part of the device's storage. Once that account has ended, it reads and writes
 * nothing, so that work which was under way cannot show or leave anything to the next one.
 */
export function storageOf(owner: string, currentOwner: () => string): AccountStorage {
  const prefix = prefixOf(owner)
  return {
    async getItem(name) {
      const text = await storage.getItem(prefix + name)
      return owner === currentOwner() ? text : null
    },
    async setItem(name, text) {
      if (owner === currentOwner()) await storage.setItem(prefix + name, text)
    },
    removeItem: name => storage.removeItem(prefix + name),
  }
}

export async function forgetOtherOwners(currentOwner: () => string): Promise<void> {
  const others = (await storage.keys()).filter(
    key => key.startsWith(ACCOUNT_DATA) && !key.startsWith(prefixOf(currentOwner())),
  )
  await Promise.all(others.map(storage.removeItem))
}
