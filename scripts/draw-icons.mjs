// Draws the phones' bitmap icons from the browser's. Run it after changing that.
import { readFileSync } from 'node:fs'
import { chromium } from 'playwright-core'
import { findBrowser } from './find-browser.mjs'

const rounded = readFileSync('mobile/web/public/icon.svg', 'utf8')
/** iOS rounds the corners itself, and refuses an icon with transparency. */
const square = rounded.replace(/ rx="\d+"/, '')

const IOS = 'mobile/ios/KaraokeRequest/Images.xcassets'
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const PICTURES = [
  [`${IOS}/AppIcon.appiconset/icon.png`, square, 1024],
  ...[2, 3].map(scale => [`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, rounded, 96 * scale]),
  ...Object.entries(ANDROID_SCALES).map(([density, scale]) => [
    `mobile/android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    rounded,
    48 * scale,
  ]),
]

const browser = await chromium.launch({ executablePath: findBrowser() })
const page = await browser.newPage()
for (const [path, svg, size] of PICTURES) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`)
  await page.screenshot({ path, omitBackground: svg === rounded })
}
await browser.close()
