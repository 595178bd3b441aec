import type { WishInput } from '../highlights'
import { plainName } from './normalise'
import { selectSongs } from './search'
import type { Songbook } from './songbook'
import { BRACKETED } from './words'

const BEST_MATCHES = 10

/** What tells one wish from another, wherever the singer put the artist. */
export function wishedWords({ title, artist }: WishInput): string[] {
  const words = plainName(`${title} ${artist}`).split(' ')
  const telling = words.filter(word => word !== 'the' && word !== 'by')
  return telling.length > 0 ? telling : words
}

/** Whether a song has every word of the wish, and the wish every word of its title. */
export function isInBook(book: Songbook, wish: WishInput): boolean {
  const words = wishedWords(wish)
  const { length, placeAt } = selectSongs(book, words.join(' '))!
  return Array.from({ length: Math.min(length, BEST_MATCHES) }, (_, at) => placeAt(at)).some(
    place =>
      wishedWords({ title: book.songAt(place).title.replace(BRACKETED, ' '), artist: '' }).every(
        word => words.includes(word),
      ),
  )
}
