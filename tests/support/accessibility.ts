import axe from 'axe-core'
import { expect } from 'vitest'

async function violationsOn(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
  )
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

/** Fails on what axe-core finds against WCAG 2.2 AA, in either theme, and on sideways overflow. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source)
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await page.evaluate(
      () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    )
    // An overlay that has just opened gets its role a moment later.
    await expect
      .poll(() => violationsOn(page), { message: `${colorScheme} theme`, timeout: 45_000 })
      .toEqual([])
  }
  expect(await page.evaluate(() => document.body.scrollWidth - innerWidth)).toBeLessThanOrEqual(0)
}
