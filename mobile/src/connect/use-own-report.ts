import { useEffect, useState } from 'react'
import type { PhoneReport } from '@domain/phone-check'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { useAccount } from '@app/api/current-account'
import { LiveConnection } from '@app/api/live/connection'
import { openSocket } from '@app/api/live/open-socket'
import type { Permission } from '@app/platform/alert-device'
import { alertDevice } from '@app/platform/alerts'
import { arePositionsDenied, hasPositions } from '@app/platform/geolocation'
import { sendPhoneReport } from './api'

const LIVE_WITHIN = 6 * SECOND

/** The phone has no account. But the server's refusal of a made-up key has crossed both ways. */
function tryLiveConnection(serverUrl: string): Promise<PhoneReport['live']> {
  return new Promise(resolve => {
    const finish = (finding: PhoneReport['live']): void => {
      clearTimeout(timer)
      // After the connection has planned its next try, so that this ends it.
      setTimeout(() => connection.stop())
      resolve(finding)
    }
    const timer = setTimeout(() => finish('blocked'), LIVE_WITHIN)
    const connection = new LiveConnection({
      serverUrl,
      credential: { stageKey: 'phone-check' },
      openSocket,
      onEvent: () => undefined,
      onDown: reason => reason === 'refused' && finish('works'),
    })
    connection.listen({ urgent: true })
    connection.connect()
  })
}

const BY_PERMISSION: Record<Permission, PhoneReport['notifications']> = {
  granted: 'works',
  unasked: 'works',
  denied: 'denied',
  unavailable: 'unsupported',
}

/** Asks the phone's owner for nothing. A page that lacks positions lacks them for want of HTTPS. */
async function readAbilities(): Promise<Omit<PhoneReport, 'live'>> {
  if (!hasPositions) return { notifications: 'needs_https', location: 'needs_https' }
  return {
    notifications: BY_PERMISSION[await alertDevice.readPermission()],
    location: (await arePositionsDenied()) ? 'denied' : 'works',
  }
}

interface OwnReport {
  report: PhoneReport | null
  error: Error | null
  again(): void
}

/** Finds what works from this device, and tells the host's screen as it goes. */
export function useOwnReport(checkId: string): OwnReport {
  const serverUrl = useAccount(account => account.serverUrl)
  const [tries, setTries] = useState(0)
  const [report, setReport] = useState<PhoneReport | null>(null)
  const [error, setError] = useState<Error | null>(null)

  useEffect(() => {
    let isWanted = true
    async function send(found: PhoneReport): Promise<void> {
      if (!isWanted) return
      await sendPhoneReport(http, checkId, found)
      setReport(found)
    }
    async function check(): Promise<void> {
      const abilities = await readAbilities()
      await send({ ...abilities, live: 'checking' })
      await send({ ...abilities, live: await tryLiveConnection(serverUrl) })
    }
    setError(null)
    setReport(null)
    check().catch(setError)
    return () => void (isWanted = false)
  }, [checkId, serverUrl, tries])

  return { report, error, again: () => setTries(tries + 1) }
}
