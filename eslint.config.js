import { readFileSync } from 'node:fs'
import reactNative from '@react-native/eslint-config/flat'
import typescript from 'typescript-eslint'

// The project has no Flow.
const base = reactNative.filter(config => !config.plugins?.['ft-flow'])

/** Imports run one way: screens → hooks → client → domain ← server. */
const forbidImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
})
const server = { regex: '(^|/)server/', message: 'Only the server imports the server.' }
const app = { regex: '(^|/)mobile/', message: 'Only the app imports the app.' }
const upwards = { regex: '^\\.\\./(?!.*\\.json$)', message: 'Import it through @app.' }

/** Node and Chromium have these, so no test would miss them. React Native 0.86's Hermes has not. */
const message = 'Phones lack this, or have only a part of it. See docs/PHONES.md.'
const missingGlobals = [
  'TextDecoder',
  'structuredClone',
  'crypto',
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'Intl',
  'URL',
]
const missingMembers = [
  'toSorted',
  'throwIfAborted',
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'AbortSignal.timeout',
  'AbortSignal.any',
]
const onlyWhatHermesHas = {
  files: ['mobile/App.tsx', 'mobile/src/**', 'src/domain/**'],
  ignores: ['**/*.web.*'],
  rules: {
    'no-restricted-globals': ['error', ...missingGlobals.map(name => ({ name, message }))],

    'no-restricted-properties': [
      'error',
      ...missingMembers.map(member => {
        const [property, object] = member.split('.').reverse()
        return { property, ...(object && { object }), message }
      }),
    ],
  },
}

/** One list, since a second setting of this rule would replace the first. */
const onlyTheAppsOwnWays = {
  files: ['mobile/App.tsx', 'mobile/src/**'],
  ignores: ['mobile/src/api/declare-query.ts', 'mobile/src/platform/**'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: 'ImportDeclaration[source.value="react-native"] > [imported.name="StatusBar"]',
        message: 'On iOS this one is an error. Use platform/status-bar.',
      },
      {
        selector:
          'Property[key.name="queryFn"], ImportSpecifier[imported.name=/^use\\w*Quer(y|ies)$/]',
        message: 'Read from the server with declareQuery and useDeclared.',
      },
      {
        selector: [
          'Property[key.name=/^(key|queryKey)$/] > ArrayExpression',
          'CallExpression[callee.property.name=/^[gs]etQueryData$/] > ArrayExpression:first-child',
          'CallExpression[callee.name="useWrite"] > ArrayExpression > ArrayExpression',
        ].join(),
        message: "Take a query's key from its feature's keys.ts.",
      },
      {
        selector: 'MemberExpression[object.name="http"][property.name="send"]',
        message: 'Use a verb, which is checked against the endpoints.',
      },
    ],
  },
}

/** Lowest first. Each owns the tables that its tables.ts declares. */
const TABLE_OWNERS = ['live', 'accounts', 'venues', 'songbook', 'night', 'openkj']
const tablesOf = owner =>
  readFileSync(new URL(`src/server/${owner}/tables.ts`, import.meta.url), 'utf8')
    .split('interface Tables')[1]
    .match(/(?<=^ {4})\w+(?=:)/gm)
const queryOn = (methods, owners) =>
  `CallExpression[callee.property.name=/^(${methods})$/][arguments.0.value=/^(${owners.flatMap(tablesOf).join('|')})\\b/]`

function onlyOwnTables(files, owner) {
  const others = TABLE_OWNERS.filter(other => other !== owner)
  const above = owner ? TABLE_OWNERS.slice(TABLE_OWNERS.indexOf(owner) + 1) : []
  const write = {
    selector: queryOn('insertInto|updateTable|deleteFrom', others),
    message: 'Only the feature that owns a table writes to it. Call that feature.',
  }
  const read = {
    selector: queryOn('selectFrom|innerJoin|leftJoin', above),
    message: 'That table belongs to a feature above this one. Ask through a hook.',
  }
  return {
    files,
    ignores: ['src/server/db/migrations/**'],
    rules: { 'no-restricted-syntax': ['error', write, ...(above.length > 0 ? [read] : [])] },
  }
}

export default [
  { ignores: ['dist', 'data', 'mobile/android', 'mobile/ios'] },
  ...base,
  {
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser },
    rules: {
      curly: 'off',
      'no-bitwise': 'off',
      'no-void': 'off',
      'no-undef': 'off',
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['src/**/*.ts', 'stand-in/**/*.ts', 'mobile/App.tsx', 'mobile/{src,web}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  onlyWhatHermesHas,
  onlyTheAppsOwnWays,
  forbidImports(
    ['src/domain/**'],
    [server, app, { regex: '^(node:|react)', message: 'The domain is pure and runs anywhere.' }],
  ),
  forbidImports(['src/server/**'], [app]),
  onlyOwnTables(['src/server/**']),
  ...TABLE_OWNERS.map(owner => onlyOwnTables([`src/server/${owner}/**`], owner)),
  forbidImports(['mobile/src/**'], [server, upwards]),
  forbidImports(
    ['mobile/src/api/http.ts', 'mobile/src/**/api.ts'],
    [
      server,
      upwards,
      { regex: '^react|/hooks$|/(ui|platform)/|/api/(?!http$)', message: 'The client is plain.' },
    ],
  ),
  forbidImports(
    ['mobile/src/**/*.tsx'],
    [
      server,
      upwards,
      { regex: '^axios$|/api$', message: 'Screens reach the server through hooks.' },
    ],
  ),
]
