// WebKitGTK, Safari's engine, through Debian's driver. `npm run test:webkit` gives it a display.
import { isDeepStrictEqual } from 'node:util'
import { Builder, By, error } from 'selenium-webdriver'
import { findFreePort } from 'selenium-webdriver/net/portprober.js'
import { DriverService } from 'selenium-webdriver/remote/index.js'
import { expect, onTestFinished } from 'vitest'

const PATIENCE_MS = 30_000
/** The element was redrawn, is still sliding in, or is under the guard against a double tap. */
const PASSING_FAILURES = [
  error.StaleElementReferenceError,
  error.ElementNotInteractableError,
  error.ElementClickInterceptedError,
]

async function startWebKit() {
  const port = await findFreePort('127.0.0.1')
  const service = new DriverService('WebKitWebDriver', {
    loopback: true,
    port,
    args: [`--port=${port}`, '--host=127.0.0.1'],
  })
  onTestFinished(() => service.kill())
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start(PATIENCE_MS))
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build()
  onTestFinished(() => driver.quit())
  return driver
}

async function isStill(element) {
  const before = await element.getRect()
  await element
    .getDriver()
    .executeAsyncScript('requestAnimationFrame(() => requestAnimationFrame(arguments[0]))')
  return isDeepStrictEqual(before, await element.getRect())
}

/** Opens the app, and returns what a test can do with it. Each step waits until it can be done. */
export async function openInWebKit(server, path) {
  const driver = await startWebKit()
  await driver.manage().window().setRect({ width: 480, height: 900 })
  await driver.get(`${server.url}/app/${path}`)

  const act = (selector, action) =>
    driver.wait(
      async () => {
        try {
          for (const element of await driver.findElements(By.xpath(selector))) {
            if (!(await element.isDisplayed())) continue
            // The driver neither measures nor scrolls to a button that is half under the footer.
            await driver.executeScript('arguments[0].scrollIntoView({ block: "nearest" })', element)
            if (await isStill(element)) return await action(element).then(() => true)
          }
        } catch (failure) {
          if (!PASSING_FAILURES.some(kind => failure instanceof kind)) throw failure
        }
      },
      PATIENCE_MS,
      `Nothing showed for ${selector}`,
    )

  return {
    driver,
    tap: label =>
      act(
        `//*[@role="button"][starts-with(@aria-label, "${label}") or starts-with(., "${label}")][not(@aria-disabled="true")]`,
        element => element.click(),
      ),
    type: (label, words) =>
      act(`//input[starts-with(@aria-label, "${label}")]`, field => field.sendKeys(words)),
    see: words =>
      expect.poll(() => driver.executeScript('return document.body.innerText')).toContain(words),
  }
}
