import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The Chromium that the browser tests drive, or undefined when there is none. */
export function findBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    NAMES.map(name => join(folder, name)),
  )
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
    path => path && existsSync(path),
  )
}
