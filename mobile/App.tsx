import { QueryClientProvider } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import { useEffect, useState, type ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { queryClient, storedQueriesIn } from '@app/api/query-client'
import { keepDeviceKnown } from '@app/account/this-device'
import { watchConnection } from '@app/api/watch-connection'
import { keepOfflineCopy } from '@app/platform/offline-copy'
import {
  accountKey,
  accountStorage,
  followOtherTabs,
  restoreAccount,
  useAccount,
} from '@app/api/current-account'
import { usePreferences } from '@app/ui/preferences'
import { Shell } from '@app/shell/Shell'
import { SchemeContext, useWantedScheme } from '@app/ui/theme'

/** Only at launch: an account that signs in later has nothing stored. */
async function restoreAccountAndQueries(): Promise<void> {
  await restoreAccount()
  await persistQueryClientRestore(storedQueriesIn(accountStorage()))
}

/** Mounted afresh for each account. */
function AccountQueries({ children }: { children: ReactElement }): ReactElement {
  useEffect(() => persistQueryClientSubscribe(storedQueriesIn(accountStorage())), [])
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}

export function App(): ReactElement | null {
  const [restored, setRestored] = useState(false)
  const serverUrl = useAccount(account => account.serverUrl)
  // A helper needs the host's screens offline too.
  const role = useAccount(({ user }) => (user?.helpsAt ? 'host' : user?.role))
  const key = useAccount(accountKey)
  const scheme = useWantedScheme()

  useEffect(() => {
    void Promise.allSettled([restoreAccountAndQueries(), usePreferences.persist.rehydrate()]).then(
      () => setRestored(true),
    )
  }, [])
  useEffect(followOtherTabs, [])
  useEffect(() => role && keepOfflineCopy(role), [role])
  useEffect(() => (restored ? watchConnection() : undefined), [restored, serverUrl])
  useEffect(() => (restored ? keepDeviceKnown() : undefined), [restored])

  if (!restored) return null
  return (
    <SafeAreaProvider>
      <AccountQueries key={key}>
        <SchemeContext value={scheme}>
          <Shell />
        </SchemeContext>
      </AccountQueries>
    </SafeAreaProvider>
  )
}
