import fc from 'fast-check'
import { expect, test } from 'vitest'
import { packSongs } from '@domain/search/packer'
import { DAY } from '@domain/time'
import { bookOf, numbered, songsIn, songsWithTypo } from '../support/books'

const RUNS = { seed: 20270108, numRuns: 250 }

// A small alphabet, so that words collide and are often one typo apart.
const word = (maxLength = 5) =>
  fc.string({ unit: fc.constantFrom(...'abcé'), minLength: 1, maxLength })
const joined = (part, separator) =>
  fc.array(part, { minLength: 1, maxLength: 2 }).map(parts => parts.join(separator))
const name = joined(joined(word(), '/'), ' ')
const names = fc.array(fc.tuple(name, name, fc.option(word())), { maxLength: 30 })

const plain = text => text.replaceAll('é', 'e')

/** Every word, and what is left of it after each stroke. */
const wordsOf = ({ artist, title, code }) =>
  plain(`${artist} ${title} ${code ?? ''}`)
    .split(' ')
    .flatMap(chunk => chunk.split('/').map((_, at, parts) => parts.slice(at).join('')))

function oneEditFrom(typed) {
  return [...typed].flatMap((letter, at) => {
    const [head, tail] = [typed.slice(0, at), typed.slice(at + 1)]
    return [
      head + tail,
      head + tail.slice(0, 1) + letter + tail.slice(1),
      ...[...'abce'].flatMap(other => [head + other + tail, head + other + letter + tail]),
    ]
  })
}

/** The rules, a song at a time. */
function naiveSearch(songs, typedWords) {
  const typed = typedWords.map(plain)
  const has = (song, start) => wordsOf(song).some(known => known.startsWith(start))
  const exact = songs.filter(song => typed.every(start => has(song, start)))
  if (exact.length > 0) return exact

  const bookWords = new Set(songs.flatMap(wordsOf))
  const nearly = (song, wrong) =>
    wrong.length >= (typed.length > 1 ? 3 : 4) &&
    (oneEditFrom(wrong).some(start => has(song, start)) ||
      [...wrong].some((_, at) => {
        const [head, tail] = [wrong.slice(0, at), wrong.slice(at)]
        return (
          at > 1 && tail.length > 1 && bookWords.has(head) && has(song, head) && has(song, tail)
        )
      }))
  return songs.filter(song =>
    typed.some(
      (wrong, at) =>
        nearly(song, wrong) && typed.every((start, other) => other === at || has(song, start)),
    ),
  )
}

const numbersOf = songs => songs.map(song => song.number).sort((one, other) => one - other)

test('the index finds just what reading every song would', () => {
  fc.assert(
    fc.property(names, fc.array(word(6), { minLength: 1, maxLength: 3 }), (rows, typed) => {
      const songs = numbered(rows)
      expect(numbersOf(songsWithTypo(bookOf(songs), typed.join(' ')))).toEqual(
        numbersOf(naiveSearch(songs, typed)),
      )
    }),
    RUNS,
  )
})

test('a song is found by its own artist and title, whatever their characters', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 40 })
  fc.assert(
    fc.property(text, text, (artist, title) => {
      const book = bookOf(numbered([[`x ${artist}`, title]]))
      expect(songsIn(book, `${title} x ${artist}`)).toHaveLength(1)
    }),
    RUNS,
  )
})

test('a book with edits reads the same as one packed afresh', () => {
  const edit = fc.tuple(
    fc.integer({ min: 1, max: 35 }),
    fc.option(fc.tuple(name, name), { freq: 3 }),
  )
  fc.assert(
    fc.property(names, fc.array(edit, { maxLength: 8 }), word(3), (rows, edits, typed) => {
      const now = new Map(numbered(rows).map(song => [song.number, song]))
      for (const [number, renamed] of edits) {
        if (renamed) now.set(number, { ...numbered([renamed])[0], number, addedAt: 9 * DAY })
        else now.delete(number)
      }
      const songs = numbersOf([...now.values()]).map(number => now.get(number))
      const numbers = edits.map(([number]) => number)
      const edited = bookOf(numbered(rows)).withEdits({
        edition: 'second',
        numbers,
        songs: packSongs(songs.filter(song => numbers.includes(song.number))),
      })
      const fresh = bookOf(songs)

      expect(songsIn(edited, '')).toEqual(songsIn(fresh, ''))
      expect(songsIn(edited, typed)).toEqual(songsIn(fresh, typed))
      expect(edited.sections()).toEqual(fresh.sections())
      expect(edited.newPlaces(20 * DAY)).toEqual(fresh.newPlaces(20 * DAY))
    }),
    RUNS,
  )
})
