import { once } from 'node:events'
import { createServer } from 'node:http'
import { expect, onTestFinished, test } from 'vitest'
import { gotNoAnswer, pathTo } from '@app/api/http'
import { clientFor } from '../support/scene'

async function proxyAnswering(status) {
  const proxy = createServer((_request, response) => response.writeHead(status).end('<html>'))
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void proxy.close().closeAllConnections())
  return clientFor({ url: `http://127.0.0.1:${proxy.address().port}` }, 'token')
}

test.each([
  [401, 'wants a sign-in of its own', false],
  [403, 'blocked that', false],
  [404, 'Something else answered', false],
  [413, 'too large for the proxy', false],
  [418, 'answered with error 418', false],
  [429, 'too much from this network', false],
  [502, 'cannot reach it', true],
  [504, 'gave up waiting', true],
  [200, 'The server did not answer', true],
])(
  "a proxy's %i is named, and never passes for the server's",
  async (status, words, mayHaveArrived) => {
    const http = await proxyAnswering(status)
    const errors = await Promise.all(
      [http.post('/auth/logout'), http.download(pathTo('/venues/:id/songs/packed', 'a'))].map(
        call => call.catch(error => error),
      ),
    )
    for (const error of errors) {
      expect(error).toMatchObject({ status: null, message: expect.stringContaining(words) })
      expect(gotNoAnswer(error)).toBe(mayHaveArrived)
    }
  },
)
