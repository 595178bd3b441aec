import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import type { CompactBook } from '@domain/search/compact'
import type { Songbook } from '@domain/search/songbook'
import type { WordIndex } from '@domain/search/word-index'
import { MINUTE, SECOND } from '@domain/time'
import { useAccount } from '@app/api/current-account'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { gotNoAnswer } from '@app/api/http'
import { useOnline } from '@app/api/online'
import { queryClient } from '@app/api/query-client'
import { createSerialRunner, type SerialRunner } from '@app/lib/async'
import type { BookSource } from './api'
import { songKeys } from './keys'
import { indexBook, syncBook } from './stored-book'

export type SongbookQuery = Pick<UseQueryResult<Songbook>, 'data' | 'error' | 'refetch'>

const DOWNLOAD_AGAIN_AFTER = 5 * SECOND

const syncRunners = new Map<string, SerialRunner>()

/** A refresh waits for the one before it, so that a slow download is never started over. */
export function refreshBook(source: BookSource): Promise<Songbook> {
  const userId = useAccount.getState().user?.id
  const line = `${userId} ${source}`
  const show = (book: Songbook): void => {
    if (useAccount.getState().user?.id !== userId) return
    queryClient.setQueryData(songKeys.book(source), book)
    if (!book.canSearch) void indexBook(source, book.pack)
  }
  const runSerially = syncRunners.get(line) ?? createSerialRunner()
  syncRunners.set(line, runSerially)
  return runSerially(() => syncBook(source, queryClient.getQueryData(songKeys.book(source)), show))
}

export const bookQuery = (source: BookSource): DeclaredQuery<Songbook> =>
  declareQuery({
    key: songKeys.book(source),
    fetch: () => refreshBook(source),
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
  const online = useOnline()
  const { data, error, refetch } = useDeclared(bookQuery(source), {
    enabled: watching,
    refetchInterval: ({ state }) => online && gotNoAnswer(state.error) && DOWNLOAD_AGAIN_AFTER,
  })

  // A book from the device's storage has its index already.
  const pack = data?.canSearch ? undefined : data?.pack
  const [indexed, setIndexed] = useState<{ pack: CompactBook; index: WordIndex }>()
  useEffect(() => {
    let wanted = true
    if (pack) void indexBook(source, pack).then(index => wanted && setIndexed({ pack, index }))
    return () => void (wanted = false)
  }, [source, pack])

  const book = useMemo(
    () => (data && indexed?.pack === data.pack ? data.withIndex(indexed.index) : data),
    [data, indexed],
  )
  return useMemo(() => ({ data: book, error, refetch }), [book, error, refetch])
}
