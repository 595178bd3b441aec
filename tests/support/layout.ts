// What axe-core leaves out: large text, and the way round a screen by Tab.

const CONTROLS =
  'button, a[href], input, textarea, [role=switch], [role=radio], [role=checkbox], [role=slider]'

/** The topmost sheet or dialog, or else the screen. */
export async function frontLayer(page) {
  const dialogs = page.getByRole('dialog')
  return (await dialogs.count()) > 0 ? dialogs.last() : page.getByRole('main')
}

/** Resolves once nothing in the layer has moved for a few frames. */
export const settled = layer =>
  layer.evaluate(async root => {
    const places = () =>
      [...root.querySelectorAll('[dir]')].map(text => text.getBoundingClientRect().y).join()
    for (let still = 0, before; still < 8;) {
      await new Promise(requestAnimationFrame)
      still = places() === before ? still + 1 : 0
      before = places()
    }
  })

/**
 * Does what a phone's font scale does: fonts and line heights grow, and boxes do not. A browser
 * has no such setting, so each text's own limit is read from its React props.
 */
export const enlargeText = (layer, scale) =>
  layer.evaluate((root, wanted) => {
    function scaleOf(element) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
        if (allowFontScaling === false) return 1
        if (maxFontSizeMultiplier) return Math.min(wanted, maxFontSizeMultiplier)
      }
      return wanted
    }
    const sizes = [...root.querySelectorAll('[dir]')].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight }
    })
    for (const { element, ...size } of sizes) {
      for (const name in size)
        element.style[name] = `${parseFloat(size[name]) * scaleOf(element)}px`
    }
  }, scale)

/** Text that is cut, broken or overlaid, and controls that no scrolling brings into view. */
export const layoutFaults = layer =>
  layer.evaluate((root, controls) => {
    const SLACK = 2
    const LEAST_WINDOW = 88
    // A longer word cannot fit beside anything at this size, and wraps as on a phone.
    const SHORT_WORDS = /(?<!\S)\p{L}{2,7}(?!\S)/gu
    const faults = []
    const report = (fault, element) =>
      faults.push(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`)
    const shown = selector =>
      [...root.querySelectorAll(selector)].filter(
        element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      )
    const boxOf = element => element.getBoundingClientRect()
    const scrolls = (element, axis) => getComputedStyle(element)[`overflow${axis}`] === 'auto'
    const scrollerOf = element =>
      element === root || scrolls(element, 'Y') ? element : scrollerOf(element.parentElement)

    function sticksOut(element, holds) {
      const box = boxOf(element)
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        if (scrolls(outer, 'X')) return false
        const edge = boxOf(outer)
        if (!holds(outer) || edge.height === 0) continue
        if (box.left < edge.left - SLACK || box.right > edge.right + SLACK) return true
        if (scrolls(outer, 'Y')) return false
        if (box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK) return true
      }
      return false
    }
    const clips = element => getComputedStyle(element).overflow !== 'visible'
    const isPainted = element => getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)'

    function breaksWord({ firstChild }) {
      return [...(firstChild?.nodeValue ?? '').matchAll(SHORT_WORDS)].some(word => {
        const range = new Range()
        range.setStart(firstChild, word.index)
        range.setEnd(firstChild, word.index + word[0].length)
        return new Set([...range.getClientRects()].map(piece => piece.top)).size > 1
      })
    }
    function overlap(one, other) {
      const [first, second] = [boxOf(one), boxOf(other)]
      return (
        Math.min(first.right, second.right) - Math.max(first.left, second.left) > SLACK &&
        Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > SLACK
      )
    }

    const texts = shown('[dir]').filter(element => element.textContent.trim() !== '')
    for (const [at, element] of texts.entries()) {
      if (sticksOut(element, outer => clips(outer) || isPainted(outer))) report('cut', element)
      if (breaksWord(element)) report('broken word', element)
      const neighbours = texts.slice(at + 1).filter(other => !element.contains(other))
      if (
        neighbours.some(
          other => scrollerOf(other) === scrollerOf(element) && overlap(element, other),
        )
      ) {
        report('overlaid', element)
      }
    }
    for (const element of shown(controls)) {
      if (sticksOut(element, clips)) report('out of reach', element)
    }
    for (const scroller of new Set(texts.map(scrollerOf))) {
      const squeezed = scroller.clientHeight < Math.min(LEAST_WINDOW, scroller.scrollHeight)
      if (squeezed || boxOf(scroller).bottom > innerHeight + SLACK) report('no room', scroller)
    }
    return faults
  }, CONTROLS)

/** Tabs round the layer. Names the controls that it missed, or that showed no focus. */
export async function tabFaults(layer) {
  const tour = await layer.evaluateHandle((root, controls) => {
    const left = new Set(
      [...root.querySelectorAll(controls)].filter(
        control => control.checkVisibility() && !control.matches('[aria-disabled=true], :disabled'),
      ),
    )
    const unmarked = []
    root.addEventListener('keyup', ({ target }) => {
      const { outlineStyle, boxShadow } = getComputedStyle(target)
      if (left.delete(target) && outlineStyle === 'none' && boxShadow === 'none') {
        unmarked.push(target)
      }
    })
    return { unmarked, missed: () => [...left].filter(control => control.isConnected) }
  }, CONTROLS)

  const countMissed = () => tour.evaluate(({ missed }) => missed().length)
  // Scrolling regions take a Tab too, and a long list draws more rows on the way.
  for (let round = 0, count; round < 30 && (count = await countMissed()) > 0; round++) {
    for (let press = 0; press < count + 4; press++) await layer.page().keyboard.press('Tab')
  }
  return tour.evaluate(({ missed, unmarked }) => {
    const nameOf = control => control.ariaLabel ?? control.textContent
    return [
      ...missed().map(control => `not reached by Tab: ${nameOf(control)}`),
      ...unmarked.map(control => `shows no focus: ${nameOf(control)}`),
    ]
  })
}
