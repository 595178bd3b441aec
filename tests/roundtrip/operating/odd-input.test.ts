import { expect, test } from 'vitest'
import { buildCall, inputNames, listCalls, send } from '../../support/documented-calls'
import { playFullNight } from '../../support/full-night'
import { startServer } from '../../support/server'

/** What one database or the other cannot store or compare, and what JavaScript mistakes for more. */
const ODD_VALUES = ['a\0b', '\ud800', 'constructor', 2 ** 31, -1e308, 0.5, null, ['a\0b'], {}]

test(
  'no value of any input of any call is a fault of the server',
  { timeout: 240_000 },
  async () => {
    const server = await startServer({ settings: { rateLimitScale: 10 } })
    const night = await playFullNight(server)

    for (const call of await listCalls(server)) {
      for (const input of inputNames(call)) {
        await Promise.all(
          ODD_VALUES.map(async value => {
            const { status, text } = await send(
              server,
              buildCall(call, night, { [input]: value }),
              night.host,
            )
            const label = `${call.name} with ${input} ${JSON.stringify(value)}`
            expect.soft(status, label).toBeLessThan(500)
            expect.soft(text, label).not.toContain('"signed_out"')
          }),
        )
      }
    }
  },
)
