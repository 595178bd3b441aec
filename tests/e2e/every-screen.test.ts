import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { expectAccessible } from '../support/accessibility'
import { button, NARROW_PHONE, openApp } from '../support/browser'
import { enlargeText, layoutFaults, settled, tabFaults } from '../support/layout'
import { startTour, TOUR } from '../support/tour'

const LARGEST_TEXT = 2

test('the tour has every route', () => {
  const source = readFileSync('mobile/src/ui/routes.ts', 'utf8')
  const routes = [...source.matchAll(/^ {2}([A-Z]\w+):/gm)].map(([, name]) => name)
  const toured = Object.values(TOUR).flatMap(stops => stops.map(([route]) => route))
  expect(new Set(toured)).toEqual(new Set(routes))
})

test.for(Object.keys(TOUR))(
  'each screen of a %s passes axe, works by Tab, and holds at 320 px with large text',
  { timeout: 300_000 },
  async who => {
    const { server, options, visit } = await startTour(who)
    const page = await openApp(server, { ...options, viewport: NARROW_PHONE })
    for (const stop of TOUR[who]) {
      const [route, , , ...buttons] = stop
      const name = [route, ...buttons].join(' > ')
      const layer = await visit(page, stop)
      // The stage screen is for a television, and has no controls.
      if (buttons.length === 0 && route !== 'Stage') {
        expect.soft(await button(layer, 'Menu').count(), `${name}: menu`).toBe(1)
      }
      await expectAccessible(page)
      expect.soft(await layoutFaults(layer), name).toEqual([])
      await enlargeText(layer, LARGEST_TEXT)
      await settled(layer)
      expect.soft(await layoutFaults(layer), `${name}, in large text`).toEqual([])
      expect.soft(await tabFaults(layer), name).toEqual([])
    }
  },
)
