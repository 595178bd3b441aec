// What it means when an error comes from something in front of the server, and not from the server.

const UNREACHABLE =
  'The proxy in front of the server cannot reach it. The server may be restarting or switched off.'

const FAULTS: Partial<Record<number, string>> = {
  401: 'A proxy in front of the server wants a sign-in of its own. Whoever runs it must switch that off for this app.',
  403: 'A proxy or a filter on this network blocked that. Try another network, or tell whoever runs the server.',
  404: 'Something else answered at the server’s address. Whoever runs the proxy must check where it sends this address.',
  413: 'That is too large for the proxy in front of the server. Whoever runs it must allow 32 MB: in nginx, that is client_max_body_size.',
  429: 'A proxy in front of the server has had too much from this network. Wait a moment. Whoever runs it must allow for a whole bar on one address.',
  502: UNREACHABLE,
  503: UNREACHABLE,
  504: 'The proxy in front of the server gave up waiting for it. Try again in a moment.',
  511: 'This Wi-Fi wants you to sign in. Open any web page to do that.',
}

/** Null for what names no fault, such as a Wi-Fi's own sign-in page. */
export function describeProxyFault(status: number): string | null {
  if (status < 400) return null
  return (
    FAULTS[status] ??
    `A proxy in front of the server answered with error ${status}. Tell whoever runs the server.`
  )
}
