import { useEffect } from 'react'
import { create } from 'zustand'
import { HOUR } from '@domain/time'
import { accountKey, accountStorage, useAccount } from '@app/api/current-account'
import { serverNow } from '@app/lib/clock'
import { log } from '@app/lib/log'

interface LastVenue {
  id: string
  name: string
  seenAt: number
}

const STORED_AS = 'last-venue'
/** Longer than any night. */
const KEPT_FOR = 12 * HOUR

const useByAccount = create<Record<string, LastVenue | undefined>>(() => ({}))

const logFailure = (error: Error): void => log(`The last venue was not kept: ${error.message}`)

/** Notes where the patron is tonight, so that they can get back to its book, or be told it is gone. */
export function useNoteVenue(id: string | undefined, name: string | undefined): void {
  const owner = useAccount(accountKey)
  useEffect(() => {
    if (id === undefined || name === undefined) return
    const venue = { id, name, seenAt: serverNow() }
    useByAccount.setState({ [owner]: venue }, true)
    accountStorage().setItem(STORED_AS, JSON.stringify(venue)).catch(logFailure)
  }, [owner, id, name])
}

async function restore(owner: string): Promise<void> {
  const stored = await accountStorage().getItem(STORED_AS)
  if (stored) useByAccount.setState(known => ({ [owner]: known[owner] ?? JSON.parse(stored) }))
}

export function useLastVenue(): LastVenue | undefined {
  const owner = useAccount(accountKey)
  useEffect(() => void restore(owner).catch(logFailure), [owner])
  const venue = useByAccount(known => known[owner])
  return venue && serverNow() - venue.seenAt < KEPT_FOR ? venue : undefined
}
