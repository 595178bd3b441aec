import type { UseQueryResult } from '@tanstack/react-query'
import { runInSlices } from '@domain/job'
import { numbersStillIn } from '@domain/search/find'
import { placesByArtist } from '@domain/search/twins'
import { splitSongId } from '@domain/song'
import type { PastTidying, Tidying } from '@domain/tidying'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { BETWEEN_FRAMES } from '@app/songbook/between-frames'
import { refreshBook } from '@app/songbook/hooks'
import { songKeys } from '@app/songbook/keys'
import { fetchTidyings, tidySongbook, undoTidying } from './api'

/** After a lost reply: null once the book shows all of it. */
async function findTidied({ renames = [], merges = [] }: Tidying): Promise<null | undefined> {
  const book = await refreshBook('mine')
  const artists = await runInSlices(placesByArtist(book), BETWEEN_FRAMES)
  const groups = merges.map(ids => ids.map(id => splitSongId(id).songNumber))
  const left = numbersStillIn(book, new Set(groups.flat()))
  const isDone =
    renames.every(({ from, to }) => from.every(name => name === to || !artists.has(name))) &&
    groups.every(numbers => numbers.filter(number => left.has(number)).length <= 1)
  return isDone ? null : undefined
}

export const useTidy = (): Write<Tidying, unknown> =>
  useWrite<Tidying>(tidying => tidySongbook(http, tidying), [keyGroups.songs], findTidied)

const tidyingsQuery = declareQuery({
  key: songKeys.tidyings,
  fetch: () => fetchTidyings(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: false,
})

/** Those that can be undone, latest first. */
export const useTidyings = (): UseQueryResult<PastTidying[]> => useDeclared(tidyingsQuery)

export const useUndoTidying = (): Write<string, unknown> =>
  useWrite<string>(
    tidyingId => undoTidying(http, tidyingId),
    [keyGroups.songs],
    async tidyingId =>
      (await fetchTidyings(http)).some(({ id }) => id === tidyingId) ? undefined : null,
  )
