import { expect, test } from 'vitest'
import { duplicateKeyOf } from '@domain/song'
import { fingerprintOf } from '../../src/server/songbook/fingerprints'

// Databases hold these. If one must change, raise VERSION in fingerprints.ts with it.
test.each([
  ['ABBA', 'Waterloo', 328945929],
  ['Die Ärzte', 'Grüße', 54745649],
  ['Άννα Βίσση', 'ΚΑΚΟΣ', 773350474],
  ['Beyonce\u0301', 'Halo (Live)', 951260162],
])('%s, %s keeps its stored fingerprint', (artist, title, fingerprint) => {
  expect(fingerprintOf(duplicateKeyOf({ artist, title }))).toBe(fingerprint)
})
