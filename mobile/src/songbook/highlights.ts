import type { UseQueryResult } from '@tanstack/react-query'
import type { Highlights } from '@domain/highlights'
import { MINUTE } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { pathTo } from '@app/api/http'
import type { BookSource } from './api'

export const highlightsKey = (source: BookSource): string[] => ['song-highlights', source]

export const highlightsQuery = (source: BookSource): DeclaredQuery<Highlights> =>
  declareQuery({
    key: highlightsKey(source),
    fetch: () =>
      http.get(
        source === 'mine'
          ? '/songbook/songs/highlights'
          : pathTo('/venues/:id/songs/highlights', source),
      ),
    refresh: {
      on: [{ type: 'picks' }, { type: 'songbook' }],
      // No event says that a song was sung: it would set off every phone in the bar each time.
      everyMs: 5 * MINUTE,
    },
    stored: true,
  })

/** The most sung songs of a book and its host's picks, by their numbers. */
export const useHighlights = (source: BookSource): UseQueryResult<Highlights> =>
  useDeclared(highlightsQuery(source))
