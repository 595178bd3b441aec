// Checks as much of the phone builds as can be checked without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const APP = fileURLToPath(new URL('../mobile', import.meta.url))
const PLATFORMS = ['ios', 'android']
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

const fromApp = createRequire(join(APP, 'package.json'))
const folderOf = name => dirname(fromApp.resolve(`${name}/package.json`))

const reactNative = (...args) =>
  execFileSync(process.execPath, [join(folderOf('react-native'), 'cli.js'), ...args], {
    cwd: APP,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  })

/** The folders of the packages that a bundle really holds. */
function packagesIn(sourceMap) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'))
  const folders = sources.map(source => /.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/.exec(source))
  return new Set(folders.filter(Boolean).map(([folder]) => folder))
}

const hasNativeCode = folder =>
  folder !== folderOf('react-native') && readdirSync(folder).some(name => name.endsWith('.podspec'))

function check(platform, linked, scratch) {
  const [bundle, sourceMap, bytecode] = ['js', 'map', 'hbc'].map(ending =>
    join(scratch, `${platform}.${ending}`),
  )
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${scratch}`,
  )
  execFileSync(
    join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  )

  // A library that is only another's dependency, or a second copy of one, is bundled but not linked.
  const roots = linked.filter(library => library.platforms[platform]).map(({ root }) => root)
  const native = [...packagesIn(sourceMap)].filter(hasNativeCode)
  const unlinked = native.filter(folder => !roots.includes(folder))
  if (native.length === 0) throw new Error(`No native library was found in the ${platform} bundle.`)
  if (unlinked.length > 0) throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}`)

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1)
  console.log(`${platform}: ${megabytes} MB of bytecode, ${native.length} native libraries linked`)
}

const scratch = mkdtempSync(join(tmpdir(), 'karaoke-native-'))
try {
  const linked = Object.values(JSON.parse(reactNative('config')).dependencies)
  for (const platform of PLATFORMS) check(platform, linked, scratch)
} finally {
  rmSync(scratch, { recursive: true })
}
