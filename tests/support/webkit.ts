// WebKitGTK, Safari's engine, through Debian's driver. `npm run test:webkit` gives it a display.
import { Builder, By, error } from 'selenium-webdriver'
import { DriverService } from 'selenium-webdriver/remote/index.js'
import { expect, onTestFinished } from 'vitest'
import { findFreePort } from 'selenium-webdriver/net/portprober.js'

const PATIENCE_MS = 30_000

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

/** Opens the app, and returns what a test can do with it. Each step waits until it can be done. */
export async function openInWebKit(server, path) {
  const driver = await startWebKit()
  await driver.manage().window().setRect({ width: 480, height: 900 })
  await driver.get(`${server.url}/app/${path}`)

  const act = (selector, action) =>
    driver.wait(
      async () => {
        try {
          for (const element of await driver.findElements(By.css(selector))) {
            if (await element.isDisplayed()) return action(element).then(() => true)
          }
        } catch (failure) {
          if (!(failure instanceof error.StaleElementReferenceError)) throw failure
        }
      },
      PATIENCE_MS,
      `Nothing showed for ${selector}`,
    )

  return {
    driver,
    tap: label =>
      act(`[aria-label^="${label}"]:not([aria-disabled=true])`, element => element.click()),
    type: (label, words) => act(`input[aria-label^="${label}"]`, field => field.sendKeys(words)),
    see: words =>
      expect.poll(() => driver.executeScript('return document.body.innerText')).toContain(words),
  }
}
