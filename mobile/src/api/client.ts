import { noteServerTime } from '@app/lib/clock'
import { log } from '@app/lib/log'
import { loseAccount, useAccount } from './current-account'
import { createHttp, type Http, type Outcome } from './http'
import { useConnection } from './online'

function recordOutcome(outcome: Outcome): void {
  const { method, path, status, proxyError, token, serverTime, tookMs } = outcome
  // Neither says anything of the connection: an upload can be too large for a proxy, and Wi-Fi too
  // weak for a songbook can still carry a request.
  const isRefusedWrite = method.toUpperCase() !== 'GET' && proxyError?.code === 'proxy_refused'
  const isBrokenDownload = outcome.isDownload && status === null
  if (!isRefusedWrite && !isBrokenDownload) {
    useConnection.setState({
      serverAnswers: status !== null,
      proxyFault: proxyError?.message ?? null,
    })
  }
  if (serverTime !== null) noteServerTime(serverTime, tookMs)
  // A stage link's key is a credential, and users share the log.
  const loggedPath = path.replace(/^\/stage\/.*/, '/stage/…')
  if (status === null || status >= 400)
    log(`${method} ${loggedPath}: ${status ?? proxyError?.message ?? 'no answer'}`)
  // A late 401 for an earlier account must not sign out the present one.
  if (status === 401 && token && token === useAccount.getState().token) void loseAccount()
}

/** The app's client: it goes to the account's server with the account's token. */
export const http: Http = createHttp(() => useAccount.getState(), recordOutcome)
