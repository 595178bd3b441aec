import type { BookEdits, PackedBook } from '@domain/search/pack'
import { Songbook } from '@domain/search/songbook'
import { downloadBook, fetchBookEdits, type BookSource } from '../calls/browse'
import { http } from '../client'
import { isGone } from '../declare-query'
import type { ApiError } from '../http'
import { keptBook, type KeptBook } from './kept-books'

type KeptEdits = BookEdits & { since: string }

async function restore(kept: KeptBook): Promise<Songbook | undefined> {
  const [pack, edits] = await Promise.all([
    kept.read<PackedBook>('pack'),
    kept.read<KeptEdits>('edits'),
  ])
  if (!pack) return undefined
  kept.markUsed()
  return edits?.since === pack.edition ? Songbook.of(pack).withEdits(edits) : Songbook.of(pack)
}

/** Null when the book must be downloaded again. */
async function catchUp(
  source: BookSource,
  kept: KeptBook,
  book: Songbook,
): Promise<Songbook | null> {
  const since = book.pack.edition
  const edits = await fetchBookEdits(http, source, since)
  if (!edits) return null
  if (edits.edition !== book.edition) kept.write('edits', JSON.stringify({ ...edits, since }))
  return book.withEdits(edits)
}

/**
 * Brings a book up to date, fetching as little as it can. `show` is given each copy that is worth
 * showing meanwhile, which is also what stays on screen if the server does not answer.
 */
export async function syncBook(
  source: BookSource,
  inMemory: Songbook | undefined,
  show: (book: Songbook) => void,
): Promise<Songbook> {
  const kept = keptBook(source)
  const known = inMemory ?? (await restore(kept))
  if (known && !inMemory) show(known)
  try {
    const current = known && (await catchUp(source, kept, known))
    if (current) return current

    const json = await downloadBook(http, source)
    const downloaded = Songbook.of(JSON.parse(json) as PackedBook)
    show(downloaded)
    kept.write('pack', json)
    kept.markUsed()
    return (await catchUp(source, kept, downloaded)) ?? downloaded
  } catch (error) {
    if (isGone(error as ApiError)) await kept.forget()
    throw error
  }
}
