// What the oldest browsers that we support lack, by MDN's tables, and where a script uses it.
import { createRequire } from 'node:module'
import { parseSync, Visitor } from 'vite'
import OLDEST from '../../mobile/web/oldest-browsers.json'

export const tables = createRequire(import.meta.url)('@mdn/browser-compat-data')

const ON_PHONES = { chrome: 'chrome_android', safari: 'safari_ios' }

/** The first version with a feature, under its own name and with no flag. */
export const firstVersion = (feature, browser) =>
  Math.min(
    ...[feature.__compat.support[browser]]
      .flat()
      .filter(entry => entry?.version_added && !entry.flags)
      .filter(entry => !entry.prefix && !entry.alternative_name)
      .map(entry => parseFloat(entry.version_added.replace('≤', '')) || Infinity),
  )

/** What a browser has never had is not new: a library that uses it must already check for it. */
const isNewer = feature =>
  Object.entries(OLDEST).some(([browser, oldest]) => {
    const first = firstVersion(feature, ON_PHONES[browser])
    return first > Number(oldest) && first !== Infinity
  })

const isInOldest = feature =>
  Object.entries(OLDEST).every(
    ([browser, oldest]) => firstVersion(feature, ON_PHONES[browser]) <= Number(oldest),
  )

const owners = Object.entries({ ...tables.api, ...tables.javascript.builtins })
const members = owners.flatMap(([owner, table]) =>
  Object.entries(table)
    .map(([key, feature]) => ({ owner, key, name: key.replace(/_static$/, ''), feature }))
    .filter(({ name, feature }) => /^[a-z\d]+$/i.test(name) && feature.__compat),
)

const newerGlobals = [...owners, ...Object.entries(tables.api.Window)]
  .filter(([name, feature]) => /^[a-z\d]+$/i.test(name) && feature.__compat && isNewer(feature))
  .map(([name]) => name)

/** Of owners that the oldest browsers do have. */
const newerMembers = members
  .filter(({ owner, name, feature }) => owner !== name && isNewer(feature))
  .filter(({ owner }) => isInOldest(tables.api[owner] ?? tables.javascript.builtins[owner]))

// A script does not say what a method is called on, so only a name that nothing older has counts.
const olderNames = new Set(
  members.filter(({ feature }) => isInOldest(feature)).map(({ name }) => name),
)
const isOnInstances = ({ owner, key, feature }) =>
  owner in tables.api ? !key.endsWith('_static') : /prototype/.test(feature.__compat.spec_url)
const newerMethods = new Set(
  newerMembers
    .filter(member => isOnInstances(member) && !olderNames.has(member.name))
    .map(({ name }) => name),
)
const newerPaths = new Set(newerMembers.map(({ owner, name }) => `${owner}.${name}`.toLowerCase()))
const GLOBAL_OBJECTS = ['window', 'globalThis', 'self']

/** Lookbehind and modifiers. A bundler cannot rewrite these, and at most moves them into a string. */
const NEWER_PATTERN = /\(\?<[=!]|\(\?[ims]*-?[ims]+:/

export function newerFeaturesIn(code) {
  const found = new Set()
  const checkGlobal = name => newerGlobals.includes(name) && found.add(name)
  const checkText = text => NEWER_PATTERN.test(text) && found.add(`pattern ${text}`)
  function checkCall({ callee, arguments: [, flags] }) {
    checkGlobal(callee.name)
    if (callee.name === 'RegExp' && /v/.test(flags?.value ?? flags?.quasis?.[0].value.raw ?? '')) {
      found.add('flag v')
    }
    const method = !callee.computed && callee.property?.name
    if (newerMethods.has(method)) found.add(`.${method}()`)
  }

  new Visitor({
    CallExpression: checkCall,
    NewExpression: checkCall,
    MemberExpression({ object, property, computed }) {
      checkGlobal(object.name)
      if (computed) return
      if (GLOBAL_OBJECTS.includes(object.name)) checkGlobal(property.name)
      const path = `${object.name}.${property.name}`
      if (newerPaths.has(path.toLowerCase())) found.add(path)
    },
    Literal({ regex, value }) {
      checkText(regex?.pattern ?? String(value))
      if (regex?.flags.includes('v')) found.add('flag v')
    },
    TemplateElement: ({ value }) => checkText(value.raw),
    StaticBlock: () => found.add('static block'),
  }).visit(parseSync('script.js', code).program)
  return [...found]
}

/** Takes from each page of a browser profile what the oldest browsers lack. */
export const removeNewerFeatures = context =>
  context.addInitScript(
    ([globals, pairs]) => {
      const { Iterator } = window
      for (const name of Object.getOwnPropertyNames(Iterator.prototype))
        delete Iterator.prototype[name]
      for (const [owner, name] of pairs) {
        const holder = owner === 'TypedArray' ? Object.getPrototypeOf(Int8Array) : window[owner]
        for (const target of [holder, holder?.prototype])
          if (target) Reflect.deleteProperty(target, name)
      }
      for (const name of globals) Reflect.deleteProperty(window, name)
    },
    [newerGlobals, newerMembers.map(({ owner, name }) => [owner, name])],
  )
