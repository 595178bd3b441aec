/** The card of one request on the host's queue, or its line in the Finished sheet. */
export const row = (scope, singer) =>
  scope.getByRole('group', { name: new RegExp(`^${singer.replace(/[()]/g, '\\$&')}, `) })

/** The singers in the queue, as they stand on screen: the list reuses its elements in any order. */
export const queueOnScreen = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=group]:has([data-testid=grip])')]
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map(card => card.ariaLabel.split(', ')[0]),
  )

/** The middle of a row's grip, once the row has come to rest. */
export async function gripOf(page, singer) {
  const grip = row(page, singer).getByTestId('grip')
  await grip.click({ trial: true })
  const { x, y, width, height } = await grip.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

export const mouseOf = page => ({
  async down({ x, y }) {
    await page.mouse.move(x, y)
    await page.mouse.down()
  },
  move: ({ x, y }) => page.mouse.move(x, y),
  up: () => page.mouse.up(),
})

/** Playwright's own touch screen can only tap. */
export async function fingerOf(page) {
  const devtools = await page.context().newCDPSession(page)
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  return {
    down: point => touch('touchStart', point),
    move: point => touch('touchMove', point),
    up: () => touch('touchEnd'),
  }
}

/** Presses at `from` and slides to `to`, without letting go. */
export async function slide(pointer, from, to, steps = 10) {
  await pointer.down(from)
  for (let step = 1; step <= steps; step++) {
    const along = axis => from[axis] + ((to[axis] - from[axis]) * step) / steps
    await pointer.move({ x: along('x'), y: along('y') })
  }
}

/** Slides straight up or down, to the height `toY`. */
export const pull = (pointer, from, toY, steps = 10) =>
  slide(pointer, from, { x: from.x, y: toY }, steps)

export const topOf = async locator => (await locator.boundingBox()).y
