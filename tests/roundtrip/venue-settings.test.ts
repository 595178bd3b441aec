import { expect, test } from 'vitest'
import { DEFAULT_VENUE_SETTINGS } from '@domain/venue-settings'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('settings start at their defaults, change one at a time, and keep hidden words to the host', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  const path = `/venues/${venue.id}`
  expect(venue).toMatchObject(DEFAULT_VENUE_SETTINGS)

  await host.http.patch(path, { showQueue: true, hiddenWords: ['damn', ' damn '] })
  await host.http.patch(path, { houseRules: ' No  mic drops\r\n\r\n<b>2 for 1</b> ' })
  const shown = { showQueue: true, listed: true, houseRules: 'No mic drops\n<b>2 for 1</b>' }
  expect(await host.http.get(path)).toMatchObject({ ...shown, hiddenWords: ['damn'] })
  const data = await (await newGuest(server)).http.get(path)
  expect(data).toMatchObject(shown)
  expect(data).not.toHaveProperty('hiddenWords')

  await expect(host.http.patch(path, { houseRules: 'a\n'.repeat(6) })).rejects.toThrow(
    'House rules can be at most 5 lines.',
  )
  await expect(host.http.patch(path, { hiddenWords: Array(201).fill('a') })).rejects.toThrow(
    'Hidden words can have at most 200 items.',
  )
})
