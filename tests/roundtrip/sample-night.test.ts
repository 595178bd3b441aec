import { expect, test } from 'vitest'
import { fetchTonight } from '@app/night/api'
import { fetchVenuesNear } from '@app/venues/api'
import { addSampleNight, SAMPLE_HOST } from '../../stand-in/sample-night'
import { clientFor, LONDON } from '../support/scene'
import { startServer } from '../support/server'

test('the demo has venues, and a night in progress that its host can sign in to', async () => {
  const server = await startServer({ time: undefined })
  const venue = await addSampleNight(server)
  const { token } = await clientFor(server).post('/auth/login', SAMPLE_HOST)
  const http = clientFor(server, token)

  expect(await fetchVenuesNear(http, LONDON, 25)).toHaveLength(4)
  expect(await fetchTonight(http, venue.id)).toMatchObject({
    session: { state: 'open' },
    counts: { pending: 2, accepted: 3, upnext: 1, sung: 2 },
  })
})
