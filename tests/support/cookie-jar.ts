/** Calls the server as one browser would, keeping its cookies. A refusal is returned, not thrown. */
export function browserOf(server) {
  const cookies = new Map()
  async function post(path, body = {}, headers = {}) {
    const reply = await fetch(server.url + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        cookie: [...cookies.values()].join('; '),
        ...headers,
      },
      body: body === null ? undefined : JSON.stringify(body),
    })
    const setCookies = reply.headers.getSetCookie()
    for (const cookie of setCookies) cookies.set(cookie.split('=')[0], cookie.split(';')[0])
    return { status: reply.status, setCookies, ...(await reply.json()) }
  }
  return { post }
}
