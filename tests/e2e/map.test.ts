import { expect, test } from 'vitest'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see } from '../support/browser'
import { addVenue, LONDON, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const KM_A_DEGREE = 111.195
const northOfLondon = km => ({ lat: LONDON.lat + km / KM_A_DEGREE, lng: LONDON.lng })
const at = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
})

async function startWith(venues) {
  const server = await startServer()
  const added = []
  for (const venue of venues) added.push(await addVenue(await newHost(server), venue))
  return { server, venues: added, patron: await newGuest(server) }
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

test('acceptance check 3: a venue 3 km away is a pin, and a count at country level', async () => {
  const { server, patron } = await startWith([{}])
  const page = await openApp(server, { as: patron, ...at(northOfLondon(3)) })

  await button(page, 'Pin: Blue Mic').click()
  const card = page.getByRole('region', { name: 'Blue Mic' })
  await see(card, '3 km · Today 20:00–01:00')
  await see(card, 'Requests open')
  await expectAccessible(page)
  await button(card, 'Close').click()

  for (let level = 0; level < 7; level++) await button(page, 'Zoom out').click()
  await see(page, 'Paris')
  expect(await button(page, '1 venue here').innerText()).toBe('1')
  expect(await button(page, 'Pin: Blue Mic').count()).toBe(0)

  await button(page, '1 venue here').click()
  await button(page, 'Pin: Blue Mic').waitFor()
})

test('without location, a banner explains and a town search finds the venues', async () => {
  const { server, patron } = await startWith([{}])
  const page = await openApp(server, { as: patron, viewport: { width: 320, height: 568 } })
  const search = page.getByRole('searchbox', { name: 'Search for a town' })
  await see(page, 'Location is off')

  await search.fill('reykjavik')
  await button(page, 'Reykjavík, Iceland').waitFor()
  await expectAccessible(page)
  await button(page, 'Reykjavík, Iceland').click()
  await see(page, 'No karaoke venues nearby')

  await search.fill('london')
  await search.press('Enter')
  await see(page, '1 venue within 25 km of London')
  await expectAccessible(page)
})

test('the map pans by drag, zooms by wheel and pinch, and parts a count on a tap', async () => {
  const { server, patron } = await startWith([
    { name: 'Blue Mic', ...northOfLondon(4) },
    { name: 'Red Mic', ...northOfLondon(4.1) },
    { name: 'Green Mic', ...northOfLondon(-4) },
  ])
  const page = await openApp(server, {
    as: patron,
    viewport: LAPTOP,
    hasTouch: true,
    ...at(LONDON),
  })
  const [count, pin] = [button(page, '2 venues here'), button(page, 'Pin: Green Mic')]
  const me = page.getByRole('img', { name: 'Your position' })
  const reach = async () => (await middleOf(me)).y - (await middleOf(count)).y

  const before = await middleOf(pin)
  await page.mouse.move(before.x, before.y)
  await page.mouse.down()
  await page.mouse.move(before.x + 120, before.y - 20, { steps: 4 })
  await page.mouse.up()
  await expect.poll(async () => (await middleOf(pin)).x).toBeCloseTo(before.x + 120, 0)
  expect(await page.getByRole('region', { name: 'Green Mic' }).count()).toBe(0)

  const firstReach = await reach()
  const { x, y } = await middleOf(me)
  await page.mouse.move(x, y)
  await page.mouse.wheel(0, 150)
  await expect.poll(reach).toBeCloseTo(firstReach / 2, 0)

  const screen = await page.context().newCDPSession(page)
  const fingers = (type, apart) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map(side => ({ x: x + side * apart, y })) : [],
    })
  await fingers('touchStart', 60)
  await fingers('touchMove', 120)
  await fingers('touchEnd')
  await expect.poll(reach).toBeCloseTo(firstReach, 0)

  await count.click()
  await button(page, 'Pin: Blue Mic').waitFor()
  await button(page, 'Pin: Red Mic').click()
  await expectAccessible(page)
})

test('the server learns only a rough position, and the venues stay when it is gone', async () => {
  const { server, patron } = await startWith([{}])
  const page = await openApp(server, { as: patron, ...at({ lat: 51.512345, lng: -0.123456 }) })
  await button(page, 'Pin: Blue Mic').waitFor()
  expect(server.calls).toContain('GET /venues?lat=51.51&lng=-0.12&radiusKm=26')
  expect(server.calls.join()).not.toMatch(/\.\d{3}/)

  const saved = () =>
    page.evaluate(
      () =>
        new Promise(resolve => {
          const opening = indexedDB.open('keyval-store')
          opening.onsuccess = () => {
            const all = opening.result.transaction('keyval').objectStore('keyval').getAll()
            all.onsuccess = () => resolve(all.result.join())
          }
        }),
    )
  await expect.poll(saved).toContain('Blue Mic')
  expect(await saved()).not.toContain('51.512')

  server.inject('drop', /^GET \/(?!app)/, Infinity)
  await page.context().setGeolocation({ latitude: 51.55, longitude: -0.12 })
  await page.reload()
  await see(page, 'Offline')
  await see(page, '5.6 km')
  await button(page, 'Pin: Blue Mic').waitFor()
})

test('a link straight to a songbook neither loads the map nor asks where anyone is', async () => {
  const { server, patron, venues } = await startWith([{}])
  const page = await openApp(server, { as: patron, path: `v/${venues[0].id}`, ...at(LONDON) })
  await see(page, 'Blue Mic')
  expect(server.calls.join()).not.toMatch(/VenueFinder|countries|lat=/)
})

test("a venue's pin is placed by town, by drag and by the host's position, with its zone", async () => {
  const server = await startServer()
  const page = await openApp(server, {
    as: await newHost(server),
    path: 'host/venue',
    ...at({ lat: 35.66, lng: 139.7 }),
  })
  const pin = page.getByRole('img', { name: "The venue's pin" })
  const position = async () =>
    (await pin.getAttribute('aria-label')).match(/-?\d+\.\d+/g).map(Number)

  await page.getByRole('searchbox', { name: 'Town or coordinates' }).fill('portland, maine')
  await button(page, 'Portland, Maine, United States').click()
  await see(page, /New.York/)
  const [lat, lng] = await position()

  await pin.hover()
  const { x, y } = await middleOf(pin)
  await page.mouse.down()
  await page.mouse.move(x, y - 43, { steps: 3 })
  await page.mouse.up()
  await expect.poll(position).toEqual([expect.closeTo(lat + 1 / KM_A_DEGREE, 3), lng])
  await expectAccessible(page)

  await button(page, 'I am here').click()
  await see(page, '35.66000, 139.70000')
  await see(page, /Tokyo/)
})
