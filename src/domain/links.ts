/** The link behind a venue's QR code. It opens the songbook, with or without an account. */
export const venueLink = (serverUrl: string, venueId: string): string =>
  `${serverUrl}/app/v/${venueId}`

export const stageLink = (serverUrl: string, stageKey: string): string =>
  `${serverUrl}/app/stage/${stageKey}`

export const partnerLink = (serverUrl: string, secret: string): string =>
  `${serverUrl}/app/together/${secret}`

export const helperLink = (serverUrl: string, code: string): string =>
  `${serverUrl}/app/helper/${code}`

export const hostPhoneLink = (serverUrl: string, venueId: string, code: string): string =>
  `${serverUrl}/app/phone/${venueId}/${code}`

export const phoneCheckLink = (serverUrl: string, checkId: string): string =>
  `${serverUrl}/app/check/${checkId}`

/** Shows a venue's poster, ready to print, with or without an account. */
export const posterLink = (serverUrl: string, venueId: string): string =>
  `${serverUrl}/app/host/poster/${venueId}`

/** Whether an address means "this device", so that no other phone can follow a link to it. */
export const isLoopback = (serverUrl: string): boolean =>
  /^https?:\/\/(([^/:]+\.)?localhost|127(\.\d+){3}|\[::1\]|0\.0\.0\.0)(:|\/|$)/i.test(serverUrl)

// React Native's URL class is a loose stand-in for the standard one, so these use patterns.

export const PHONE_LINK_ROOT = 'karaokerequest://'

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^?#\s]*)?(?:[?#].*)?$/i
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' }

/**
 * A server's address from what was typed or from a link, in one spelling: its origin and any sub-path.
 * HTTPS unless it says otherwise.
 */
export function readServerUrl(address: string): string | null {
  const parts = ADDRESS.exec(address.trim())
  if (!parts) return null
  const scheme = parts[1]?.toLowerCase() ?? 'https'
  const [, , host, port = DEFAULT_PORTS[scheme], path = ''] = parts
  const subPath = path.replace(/^(.*)\/app(\/.*)?$/, '$1').replace(/\/+$/, '')
  return `${scheme}://${host.toLowerCase()}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}${subPath}`
}

export interface IncomingLink {
  /** Null when the link names no server, and so means the present one. */
  serverUrl: string | null
  /** From "app/" on, with its query. */
  path: string
}

/** On a phone, a broken escape such as "%E0" makes URLSearchParams throw. */
function canDecode(link: string): boolean {
  try {
    decodeURIComponent(link)
    return true
  } catch {
    return false
  }
}

/** Reads `https://SERVER/app/…` or `karaokerequest://app/…?server=SERVER`; null for anything else. */
export function readLink(link: string): IncomingLink | null {
  const parts = /^(?:karaokerequest:\/\/|(https?:\/\/[^?#]+)\/)(app(?:[/?][^#]*)?)(?:#.*)?$/i.exec(
    link,
  )
  if (!parts || !canDecode(link)) return null
  const [, site, path] = parts
  const named = site ?? new URLSearchParams(path.split('?')[1]).get('server')
  if (named === null) return { serverUrl: null, path }
  const serverUrl = readServerUrl(named)
  return serverUrl === null ? null : { serverUrl, path }
}
