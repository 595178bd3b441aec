// No phone build runs in CI, so this reads the files that one would.
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'
import { describe, expect, test } from 'vitest'
import { PHONE_LINK_ROOT } from '@domain/links'
import app from '../../mobile/app.json'
import { PALETTES } from '@app/ui/tokens'

const ANDROID = 'mobile/android/app/src/main'
const IOS = 'mobile/ios/KaraokeRequest'
const SCHEME = PHONE_LINK_ROOT.replace('://', '')

const read = (...path) => readFileSync(join(...path), 'utf8')
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
})
const readXml = path => parser.parse(read(ANDROID, path), true)
const all = elements => [elements].flat()

describe('Android', () => {
  const { manifest } = readXml('AndroidManifest.xml')
  const { application } = manifest
  const gradle = read('mobile/android/app/build.gradle')

  test('finds every package that Gradle is pointed at', () => {
    const paths = ['settings.gradle', 'app/build.gradle'].flatMap(file =>
      [...read('mobile/android', file).matchAll(/["'](\.\.\/[^"']+)["']/g)].map(([, path]) =>
        join('mobile/android', file, '..', path),
      ),
    )
    expect(paths.length).toBeGreaterThan(5)
    expect(paths.filter(path => !existsSync(path))).toEqual([])
  })

  test('bundles again when the settings, the shared rules or a package change', () => {
    const [task] = gradle.match(/createBundle\.\*JsAndAssets[^]+?\n}/)
    const watched = [...task.matchAll(/"([^"]+)"/g)].map(([, path]) =>
      join('mobile/android/app', path),
    )
    expect(watched).toEqual(
      expect.arrayContaining(['mobile/app.json', 'mobile/src', 'src/domain', 'package-lock.json']),
    )
  })

  test('has the name, the icon and the colours of the app', () => {
    expect(readXml('res/values/strings.xml').resources.string['#text']).toBe(app.displayName)
    expect(read(ANDROID, 'java/app/karaokerequest/MainActivity.kt')).toContain(`"${app.name}"`)
    expect(application.icon).toBe('@mipmap/ic_launcher')
    expect(readXml('res/mipmap-anydpi-v26/ic_launcher.xml')).toHaveProperty('adaptive-icon')
    const ground = folder =>
      readXml(`res/${folder}/colors.xml`).resources.color.find(({ name }) => name === 'ground')
    expect(ground('values')['#text']).toBe(PALETTES.light.ground)
    expect(ground('values-night')['#text']).toBe(PALETTES.dark.ground)
  })

  test('asks for location while in use, and not for storage', () => {
    const named = removed =>
      manifest['uses-permission']
        .filter(({ node }) => (node === 'remove') === removed)
        .map(({ name }) => name.replace('android.permission.', ''))
    expect(named(false)).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
    )
    expect(named(false)).not.toContain('ACCESS_BACKGROUND_LOCATION')
    expect(named(true)).toContain('WRITE_EXTERNAL_STORAGE')
  })

  test('opens links in the running app', () => {
    expect(application.activity.launchMode).toBe('singleTask')
    expect(application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: ['DEFAULT', 'BROWSABLE'].map(name => ({ name: `android.intent.category.${name}` })),
      data: { scheme: SCHEME },
    })
  })

  test('takes the maps key and the leave for plain HTTP from app.json', () => {
    expect(all(application['meta-data'])).toContainEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsKey}',
    })
    expect(application.usesCleartextTraffic).toBe('${allowPlainHttp}')
    for (const setting of ['googleMapsKey', 'allowPlainHttp']) {
      expect(app).toHaveProperty(setting)
      expect(gradle).toContain(`manifestPlaceholders.put("${setting}", appJson.${setting}`)
    }
  })

  test('keeps its data out of backups, and survives being restored', () => {
    expect(application.allowBackup).toBe('false')
    expect(read(ANDROID, 'java/app/karaokerequest/MainActivity.kt')).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    )
  })
})

describe('iOS', () => {
  const info = plist.parse(read(IOS, 'Info.plist'))
  const sceneDelegate = read(IOS, 'SceneDelegate.swift')
  const asset = name => JSON.parse(read(IOS, 'Images.xcassets', name, 'Contents.json'))

  test('has the name, the icon and the launch screen of the app', () => {
    expect(info.CFBundleDisplayName).toBe(app.displayName)
    expect(sceneDelegate).toContain(`withModuleName: "${app.name}"`)

    for (const set of ['AppIcon.appiconset', `${info.UILaunchScreen.UIImageName}.imageset`]) {
      for (const { filename } of asset(set).images) {
        expect(existsSync(join(IOS, 'Images.xcassets', set, filename))).toBe(true)
      }
    }
    const grounds = asset(`${info.UILaunchScreen.UIColorName}.colorset`).colors.map(
      ({ color: { components } }) =>
        `#${components.red}${components.green}${components.blue}`.replace(/0x/g, '').toLowerCase(),
    )
    expect(grounds).toEqual([PALETTES.light.ground, PALETTES.dark.ground])
  })

  test.each(['LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'LocalNetwork', 'PhotoLibrary'])(
    'has a text for %s',
    kind => expect(info[`NS${kind}UsageDescription`]).toMatch(/^\w.{30,}\.$/),
  )

  test('allows plain HTTP on the local network only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    })
  })

  test('hands links to the app', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([SCHEME])
    expect(sceneDelegate).toContain('launchOptions[.url] = link')
    expect(sceneDelegate).toMatch(/openURLContexts contexts[^}]+forEach\(forward\)/)
    expect(sceneDelegate).toMatch(/func forward[^}]+RCTLinkingManager\.application\(/)
  })

  test('starts React Native in its one scene, whose window the app delegate also has', () => {
    const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
      info.UIApplicationSceneManifest
    expect(UIApplicationSupportsMultipleScenes).toBe(false)
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ])
    expect(sceneDelegate).toMatch(
      /UIWindow\(windowScene: windowScene\)\s+appDelegate\.window = window[^]+startReactNative/,
    )
    expect(read(IOS, 'AppDelegate.swift')).toContain('var window: UIWindow?')
    expect(read(IOS, 'AppDelegate.swift')).not.toContain('startReactNative')
  })

  test('compiles every Swift file', () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`)
    for (const file of readdirSync(IOS).filter(name => name.endsWith('.swift'))) {
      const [, fileId] = project.match(`(\\w+) /\\* ${file} \\*/ = {isa = PBXFileReference`)
      const [, buildId] = project.match(`(\\w+) .* = {isa = PBXBuildFile; fileRef = ${fileId}`)
      expect(project).toMatch(new RegExp(`isa = PBXSourcesBuildPhase;[^}]+${buildId}`))
    }
  })

  test('lets the native stack set the status bar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true)
  })

  test('is run by a CLI that knows the simulator of Xcode 27', () => {
    const cli = 'node_modules/@react-native-community/cli-platform-apple/build'
    expect(read(cli, 'commands/runCommand/runOnSimulator.js')).toContain('DeviceHub.app')
  })

  test('declares no tracking', () => {
    expect(plist.parse(read(IOS, 'PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false)
  })
})
