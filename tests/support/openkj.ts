// Plays OpenKJ's side of its protocol.
import { expect } from 'vitest'
import { makeOpenkjKey } from '@app/openkj/api'

/** Sends one command as OpenKJ does, and checks what it needs of every reply. */
export const openkjWith =
  (server, key) =>
  async (command, fields = {}) => {
    const response = await fetch(`${server.url}/openkj`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ api_key: key, command, ...fields }, null, 4),
    })
    expect(response.status).toBe(200)
    const reply = await response.json()
    expect(reply).toMatchObject({ command, error: expect.any(Boolean) })
    return reply
  }

export const connectOpenkj = async (server, host) =>
  openkjWith(server, (await makeOpenkjKey(host.http)).key)
