import type { UseQueryResult } from '@tanstack/react-query'
import type { Favourite } from '@domain/song'
import { http } from '@app/api/client'
import { useAccount } from '@app/api/current-account'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import { createSerialRunner } from '@app/lib/async'
import { addFavourite, fetchFavourites, removeFavourite } from './api'
import { songKeys } from './keys'

export const favouritesQuery = declareQuery({
  key: songKeys.favourites,
  fetch: () => fetchFavourites(http),
  refresh: { on: [{ type: 'favourites' }] },
  stored: true,
})

export const useFavourites = (): UseQueryResult<Favourite[]> => useDeclared(favouritesQuery)

export interface FavouriteChange {
  add: Favourite[]
  /** One song may have been made a favourite in several books. */
  remove: Favourite[]
}

function apply({ add, remove }: FavouriteChange): void {
  const touched = new Set([...add, ...remove].map(song => song.songId))
  queryClient.setQueryData<Favourite[]>(songKeys.favourites, (songs = []) => [
    ...add,
    ...songs.filter(song => !touched.has(song.songId)),
  ])
}

const runSerially = createSerialRunner()

/** The heart changes at once, and changes back if the server does not take it. */
export const useChangeFavourites = (): Write<FavouriteChange, void> =>
  useWrite(async ({ add, remove }: FavouriteChange) => {
    const { token } = useAccount.getState()
    const isSameAccount = (): boolean => token === useAccount.getState().token
    await queryClient.cancelQueries({ queryKey: songKeys.favourites })
    apply({ add, remove })
    // Two quick taps must reach the server in their order.
    await runSerially(async () => {
      if (!isSameAccount()) return
      await Promise.all([
        ...add.map(song => addFavourite(http, song)),
        ...remove.map(song => removeFavourite(http, song.songId)),
      ]).catch((refusal: unknown) => {
        if (isSameAccount()) apply({ add: remove, remove: add })
        throw refusal
      })
    })
  })
