import type { BookEdits, PackedBook } from '@domain/search/pack'
import { Songbook } from '@domain/search/songbook'
import { http } from '@app/api/client'
import { isGone } from '@app/api/declare-query'
import type { ApiError } from '@app/api/http'
import { downloadBook, fetchBookEdits, type BookSource } from './api'
import { storedBook, type StoredBook } from './stored-book'

type StoredEdits = BookEdits & { since: string }

async function restore(onDevice: StoredBook): Promise<Songbook | undefined> {
  const [pack, edits] = await Promise.all([
    onDevice.read<PackedBook>('pack'),
    onDevice.read<StoredEdits>('edits'),
  ])
  if (!pack) return undefined
  onDevice.markUsed()
  return edits?.since === pack.edition ? Songbook.of(pack).withEdits(edits) : Songbook.of(pack)
}

/** Null when the book must be downloaded again. */
async function catchUp(
  source: BookSource,
  onDevice: StoredBook,
  book: Songbook,
): Promise<Songbook | null> {
  const since = book.pack.edition
  const edits = await fetchBookEdits(http, source, since)
  if (!edits) return null
  if (edits.edition !== book.edition) onDevice.write('edits', JSON.stringify({ ...edits, since }))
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
  const onDevice = storedBook(source)
  const known = inMemory ?? (await restore(onDevice))
  if (known && !inMemory) show(known)
  try {
    const current = known && (await catchUp(source, onDevice, known))
    if (current) return current

    const json = await downloadBook(http, source)
    const downloaded = Songbook.of(JSON.parse(json) as PackedBook)
    show(downloaded)
    onDevice.write('pack', json)
    onDevice.markUsed()
    return (await catchUp(source, onDevice, downloaded)) ?? downloaded
  } catch (error) {
    if (isGone(error as ApiError)) await onDevice.forget()
    throw error
  }
}
