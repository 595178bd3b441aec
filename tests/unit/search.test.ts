import { describe, expect, test } from 'vitest'
import { runAtOnce, runInSlices, sortedOrder } from '@domain/job'
import { searchKeyOf } from '@domain/search/normalise'
import { selectSongs } from '@domain/search/search'
import { Songbook } from '@domain/search/songbook'
import { DAY } from '@domain/time'
import { browserStatus } from '@app/requests/browser/browser-status'
import { rowsOf } from '@app/songbook/list/rows'
import { byPlace, singAgainPlaces } from '@app/requests/browser/sing-again'
import { bookOf, numbered, songsIn, songsWithTypo } from '../support/books'

const book = bookOf(
  numbered([
    ['The Lamplighters', "Don't Wait Up", 'LP-1042'],
    ['Mötley Choir', 'Two of Cups'],
    ['SØL', 'Große Wiese'],
    ['Łucja', 'Żółty dom'],
    ['Salt & Vinegar', 'Harbour Lights'],
    ['Pepper and Lime', 'Harbour'],
    ['AM/FM', 'Static Bloom'],
    ['Kay Zee', 'Dont Look'],
    ['Wren, Ada', 'Paper Kites'],
    ['Ada Wren', 'Rain'],
    ['Ada Wren', 'Rain, Rain, Rain'],
    ['Ada Wren', 'After the Rain Has Gone'],
    ['Ada Wren', 'Rainbow'],
    ['???', '!'],
    ['4 Corners', 'North'],
    ['Ёлочка', 'Зимний вечер'],
    ['Οδυσσέας', 'Θάλασσα'],
    ['林小雨', '夏天的晚风'],
    ['さくら組', 'ガラスの月'],
    ['바다소년', '푸른하늘'],
    ['ดาวเหนือ', 'คืนนี้ฝนตก'],
  ]),
)
const titlesFor = (query, among) => songsIn(book, query, among).map(song => song.title)

describe('a search', () => {
  test.each([
    ['words in any order, across artist and title', 'kites ada wren', 'Paper Kites'],
    ['the start of a word', 'lampl wai', "Don't Wait Up"],
    ['a code', 'lp-1042', "Don't Wait Up"],
    ['the number in a code', '1042', "Don't Wait Up"],
    ['a curly apostrophe', 'Don’t wait', "Don't Wait Up"],
    ['punctuation left out', 'amfm', 'Static Bloom'],
    ['punctuation typed as a space', 'am fm', 'Static Bloom'],
    ['punctuation that the book leaves out', "don't look", 'Dont Look'],
    ['punctuation where the book has a space', 'kay-zee', 'Dont Look'],
    ['accents', 'MOTLEY', 'Two of Cups'],
    ['ø and ß', 'sol grosse', 'Große Wiese'],
    ['ł', 'lucja zolty', 'Żółty dom'],
    ['"and" for "&"', 'salt and vinegar', 'Harbour Lights'],
    ['"&" for "and"', 'pepper & lime', 'Harbour'],
    ['a title of punctuation', '!', '!'],
    ['Cyrillic', 'елочка зимн', 'Зимний вечер'],
    ['Greek', 'ΟΔΥΣ', 'Θάλασσα'],
    ['inside Chinese', '晚风', '夏天的晚风'],
    ['inside half-width Japanese', 'ﾗｽ', 'ガラスの月'],
    ['inside Korean', '하늘', '푸른하늘'],
    ['inside Thai', 'ฝน', 'คืนนี้ฝนตก'],
  ])('finds by %s', (_how, query, title) => {
    expect(titlesFor(query)).toEqual([title])
  })

  test.each([
    ['a dropped letter', 'static blom', 'Static Bloom'],
    ['an extra letter', 'papper kites', 'Paper Kites'],
    ['a wrong first letter', 'jites', 'Paper Kites'],
    ['swapped letters', 'vinegra', 'Harbour Lights'],
    ['a missed space', 'paperkites', 'Paper Kites'],
  ])('forgives %s only when asked to', (_how, query, title) => {
    expect(titlesFor(query)).toEqual([])
    expect(songsWithTypo(book, query).map(song => song.title)).toEqual([title])
  })

  test.each([
    ['the middle of a word', 'lighters'],
    ['two typos', 'statik blom'],
    ['a wrong digit', '1043'],
    ['words from two songs', 'harbour kites'],
  ])('finds nothing by %s', (_how, query) => {
    expect(songsWithTypo(book, query)).toEqual([])
  })

  test('puts whole titles first, and beginnings of words last', () => {
    expect(titlesFor('rain')).toEqual([
      'Rain',
      'Rain, Rain, Rain',
      'After the Rain Has Gone',
      'Rainbow',
    ])
    expect(titlesFor('rain rain rain')[0]).toBe('Rain, Rain, Rain')
  })

  test('keeps to the places that it is given', () => {
    const [, second] = songsIn(book, 'rain')
    expect(titlesFor('rain', [second.place, book.size - 1])).toEqual([second.title])
  })

  test('ranks past the first results, each song once', () => {
    const names = Array.from({ length: 300 }, (_, at) => [`Band ${at}`, at % 2 ? 'Sun' : 'Sunday'])
    const found = songsIn(bookOf(numbered(names)), 'sun')
    expect(found.map(song => song.title)).toEqual(names.map(([, title]) => title).sort())
    expect(new Set(found.map(song => song.id)).size).toBe(300)
  })

  test('waits for the index, though the list does not', () => {
    const unindexed = Songbook.ofCompact(book.pack)
    expect(selectSongs(unindexed, 'rain')).toBeNull()
    expect(selectSongs(unindexed, ' ').length).toBe(book.size)
  })
})

test('A–Z ignores "The", and has digits and other scripts under #', () => {
  const sections = book.sections()
  expect(sections.map(({ letter }) => letter).join('')).toBe('AKLMPSW#')
  const artistsFrom = start =>
    songsIn(book, '')
      .slice(start)
      .map(song => song.artist)
  expect(artistsFrom(sections[2].start).slice(0, 2)).toEqual(['The Lamplighters', 'Łucja'])
  expect(artistsFrom(sections[7].start)).toHaveLength(8)
  expect(rowsOf(selectSongs(book, ''), sections, { from: 4, to: 7 })).toEqual([4, 'K', 5, 'L', 6])
})

test('a song is new for 14 days', () => {
  const dates = [0, 10 * DAY, DAY, 6 * DAY]
  const songs = numbered([...'abcd'].map(letter => [letter, 'Song']))
  const dated = bookOf(songs.map((song, at) => ({ ...song, addedAt: dates[at] })))
  expect(dated.newPlaces(20 * DAY)).toEqual([1, 3])
  expect(dated.newPlaces(20 * DAY + 1)).toEqual([1])
})

test('Sing again finds songs by id in this book, and by name from another', () => {
  const [renamed] = songsIn(book, 'north')
  const songId = '11111111-1111-4111-8111-111100000001'
  const past = byPlace(book, [
    { songId, artist: 'salt and vinegar', title: 'HARBOUR LIGHTS' },
    { songId, artist: 'Nobody', title: 'Harbour' },
    { songId: renamed.id, artist: '4 Corners', title: 'Nroth' },
  ])
  const favourites = byPlace(book, [
    { songId, artist: 'Lamplighters', title: 'Dont Wait Up' },
    { songId, artist: '4 Corners', title: 'North' },
  ])
  expect(singAgainPlaces(past, favourites).map(place => book.songAt(place).title)).toEqual([
    'Harbour Lights',
    'North',
    "Don't Wait Up",
  ])
})

test('request buttons are live only while requests are open, and otherwise say why not', () => {
  expect(browserStatus(undefined).open).toBe(false)
  expect(browserStatus({ kind: 'open', label: 'Requests open', detail: null }).open).toBe(true)
  expect(browserStatus({ kind: 'closed', label: 'Closed', detail: 'Next: Friday' })).toEqual({
    open: false,
    buttonLabel: 'Closed',
    subtitle: 'Closed. Next: Friday',
  })
})

test('a search key is bare words', () => {
  expect(searchKeyOf({ artist: 'SØL & Co.', title: 'Don’t', code: 'A-1' })).toBe(
    'sol and co dont a 1',
  )
})

test('long work pauses, and gives what it would have given at once', async () => {
  const keys = Array.from({ length: 9001 }, (_, at) => String((at * 7919) % 5000))
  let [clock, pauses] = [0, 0]
  const order = await runInSlices(sortedOrder(keys), {
    now: () => (clock += 5),
    pause: async () => pauses++,
  })
  expect(pauses).toBeGreaterThan(3)
  expect(order).toEqual(runAtOnce(sortedOrder(keys)))
  expect([...order].map(at => keys[at])).toEqual([...keys].sort())
})
