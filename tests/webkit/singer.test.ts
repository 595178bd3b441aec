import { expect, test } from 'vitest'
import { fetchSessionRequests } from '@app/queue/api'
import { hostOf } from '../support/live'
import { openNight } from '../support/scene'
import { startServer } from '../support/server'
import { openInWebKit } from '../support/webkit'

test('a singer joins, searches, changes the key, waits, is called and answers', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const host = hostOf(server, night)
  const { driver, tap, type, see } = await openInWebKit(server, `v/${night.venue.id}`)

  await type('Your name', 'Alex')
  await tap('Open the songbook')
  await type('Search', 'danny')
  await see('1 MATCH')
  await tap('Danny Boy')
  await tap('Raise the key')
  await tap('Raise the key')
  await see('+2, two semitones higher')
  await tap('Send request')
  await see('Pending')
  const [request] = await fetchSessionRequests(night.host.http, night.session.id)
  expect(request).toMatchObject({ singerName: 'Alex', keyChange: 2 })

  await night.accept(request)
  await see('Nearly your turn')
  await tap('Keep the screen on while I wait')
  await see('This view keeps the screen on.')
  await driver.navigate().refresh()
  await see('Tap anywhere to keep the screen on.')
  await tap('Dismiss')
  await see('This view keeps the screen on.')
  await see('Ready for your call')

  await host.callNext()
  await see("You're up next")
  await expect.poll(host.progress).toBe('delivered')
  await tap('On my way')
  await expect.poll(host.progress).toBe('coming')
  await see('The host knows you are coming')
})
