import { expect, test } from 'vitest'
import { hiddenWordFinder } from '@domain/hidden-words'

const isHidden = hiddenWordFinder(['Ass', 'merde', 'go to hell', 'f**k', '🍆', '馬鹿', 'ХУЙ', ' '])

test.each([
  ['Kick-ASS Kim', true],
  ["Ass's Song", true],
  ['MÉRDE!', true],
  ['Ｍｅｒｄｅ', true],
  ['Go  to, Hell', true],
  ['F**k You', true],
  ['Big🍆Dave', true],
  ['大馬鹿者', true],
  ['хуй', true],
  ['Cassandra', false],
  ['All About That Bass', false],
  ['Go to Hello', false],
  ['Go to', false],
  ['', false],
])('"%s" holds a hidden word: %s', (text, expected) => {
  expect(isHidden(text)).toBe(expected)
})

test('no words hide nothing', () => {
  expect(hiddenWordFinder([])('anything')).toBe(false)
})
