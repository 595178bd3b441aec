import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import type { PackedBook } from '@domain/search/pack'
import type { Songbook } from '@domain/search/songbook'
import type { WordIndex } from '@domain/search/word-index'
import { MINUTE } from '@domain/time'
import { useAccount } from '../../state/account'
import { takeTurns, type InTurn } from '../../take-turns'
import { indexBook } from '../book/index-book'
import { syncBook } from '../book/sync-book'
import type { BookSource } from '../calls/browse'
import { declareQuery, useDeclared, type DeclaredQuery } from '../declare-query'
import { keys } from '../keys'
import { queryClient } from '../query-client'

export type SongbookQuery = Pick<UseQueryResult<Songbook>, 'data' | 'error' | 'refetch'>

const syncLines = new Map<string, InTurn>()

/** A refresh waits for the one before it, so that a slow download is never started over. */
export function syncInTurn(source: BookSource): Promise<Songbook> {
  const userId = useAccount.getState().user?.id
  const line = `${userId} ${source}`
  const show = (book: Songbook): void => {
    if (useAccount.getState().user?.id !== userId) return
    queryClient.setQueryData(keys.book(source), book)
    void indexBook(source, book.pack)
  }
  const inTurn = syncLines.get(line) ?? takeTurns()
  syncLines.set(line, inTurn)
  return inTurn(() => syncBook(source, queryClient.getQueryData(keys.book(source)), show))
}

export const bookQuery = (source: BookSource): DeclaredQuery<Songbook> =>
  declareQuery({
    key: keys.book(source),
    fetch: () => syncInTurn(source),
    refresh: {
      // A venue's book is hidden, and shown again, with the venue.
      on:
        source === 'mine'
          ? [{ type: 'songbook' }]
          : [
              { type: 'songbook', venueId: source },
              { type: 'venue', venueId: source },
            ],
    },
    // It has files of its own.
    stored: false,
    structuralSharing: false,
    gcTime: 10 * MINUTE,
  })

/** Starts the download while the screen that will show the book is still being put up. */
export const prefetchSongbook = (source: BookSource): void =>
  void queryClient.prefetchQuery(bookQuery(source))

/**
 * A whole songbook, from the device and then from the server. It can be listed at once, and
 * searched a moment later. A screen that is covered passes `watching: false`, so that each part of
 * an import does not start a download.
 */
export function useSongbook(source: BookSource, { watching = true } = {}): SongbookQuery {
  const { data, error, refetch } = useDeclared(bookQuery(source), { enabled: watching })

  const pack = data?.pack
  const [indexed, setIndexed] = useState<{ pack: PackedBook; index: WordIndex }>()
  useEffect(() => {
    let wanted = true
    if (pack) void indexBook(source, pack).then(index => wanted && setIndexed({ pack, index }))
    return () => void (wanted = false)
  }, [source, pack])

  const book = useMemo(
    () => (data && indexed?.pack === data.pack ? data.withIndex(indexed.index) : data),
    [data, indexed],
  )
  return { data: book, error, refetch }
}
