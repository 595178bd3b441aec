import type { UseQueryResult } from '@tanstack/react-query'
import type { Wish, WishInput } from '@domain/highlights'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { itemsOf, pathTo } from '@app/api/http'
import { useWrite, type Write } from '@app/api/write'

const WISHES_KEY = ['song-wishes']

export const wishesQuery = declareQuery({
  key: WISHES_KEY,
  fetch: () => itemsOf(http.get('/songbook/wishes')),
  refresh: { on: [{ type: 'wishes' }, { type: 'songbook' }] },
  stored: false,
})

export const useWishes = (): UseQueryResult<Wish[]> => useDeclared(wishesQuery)

/** A wish counts once however often it is sent, so after a lost reply it can be sent again. */
export const useSendWish = (venueId: string): Write<WishInput, unknown> =>
  useWrite((wish: WishInput) => http.post(pathTo('/venues/:id/wishes', venueId), wish))

export const useDismissWish = (): Write<string, unknown> =>
  useWrite((wishId: string) => http.delete(pathTo('/songbook/wishes/:id', wishId)), [WISHES_KEY])
