import type { UseQueryResult } from '@tanstack/react-query'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { songKeys } from '@app/songbook/keys'
import { fetchMakers, orderMakers } from './api'

const makersQuery = declareQuery({
  key: songKeys.makers,
  fetch: () => fetchMakers(http),
  refresh: { on: [{ type: 'songbook' }] },
  stored: false,
})

export const useMakers = (): UseQueryResult<string[]> => useDeclared(makersQuery)

/** A saved order does not show that every song has it, so a lost reply asks for another save. */
export const useOrderMakers = (): Write<string[], unknown> =>
  useWrite<string[]>(makers => orderMakers(http, makers), [keyGroups.songs])
