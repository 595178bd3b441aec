import { crc32 } from 'node:zlib'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { duplicateKeyOf } from '@domain/song'
import { fingerprintOf, SongsByName } from '../../src/server/songbook/fingerprints'

// Databases hold these. If one must change, raise VERSION in fingerprints.ts with it.
test.each([
  ['ABBA', 'Waterloo', 328945929],
  ['Die Ärzte', 'Grüße', 54745649],
  ['Άννα Βίσση', 'ΚΑΚΟΣ', 773350474],
  ['Beyonce\u0301', 'Halo (Live)', 951260162],
])('%s, %s keeps its stored fingerprint', (artist, title, fingerprint) => {
  expect(fingerprintOf({ artist, title })).toBe(fingerprint)
})

test('a fingerprint is that of the duplicate key, for a name in any script', () => {
  const text = fc.oneof(
    ...['grapheme-ascii', 'binary-ascii', 'grapheme'].map(unit => fc.string({ unit })),
  )
  fc.assert(
    fc.property(fc.record({ artist: text, title: text }), song => {
      expect(fingerprintOf(song)).toBe(crc32(duplicateKeyOf(song)) >>> 2)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('songs that share a fingerprint are told apart by name', () => {
  const [one, other, third] = ['One', 'Other', 'Third'].map(title => ({ artist: 'Ann', title }))
  const songs = new SongsByName()
  songs.add(one, 7)
  songs.add(other, 7)

  expect(songs.get({ artist: 'ANN', title: 'one' }, 7)).toBe(one)
  expect(songs.get({ artist: 'ann', title: 'OTHER' }, 7)).toBe(other)
  expect(songs.get(third, 7)).toBeUndefined()
})
