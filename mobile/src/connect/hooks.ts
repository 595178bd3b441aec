import type { UseQueryResult } from '@tanstack/react-query'
import type { ServerAddress } from '@domain/address'
import type { PhoneCheck } from '@domain/phone-check'
import type { PosterRecord } from '@domain/poster'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import {
  fetchPhoneCheck,
  fetchPoster,
  fetchServerAddress,
  fetchShortCode,
  findShortCode,
  notePrinted,
  startPhoneCheck,
} from './api'
import { connectKeys } from './keys'

const addressQuery = declareQuery({
  key: connectKeys.address,
  fetch: () => fetchServerAddress(http),
  refresh: { everyMs: 30 * SECOND },
  stored: true,
})

export const useServerAddress = (): UseQueryResult<ServerAddress> => useDeclared(addressQuery)

export const usePoster = (venueId: string): UseQueryResult<PosterRecord> =>
  useDeclared(
    declareQuery({
      key: connectKeys.poster(venueId),
      fetch: () => fetchPoster(http, venueId),
      refresh: { on: [{ type: 'venue', venueId }] },
      stored: true,
    }),
  )

export const useNotePrinted = (venueId: string): Write<string, PosterRecord> =>
  useWrite(url => notePrinted(http, venueId, url), [connectKeys.poster(venueId)])

/** Null until the host has first opened the venue's poster or Dashboard. */
export const useShortCode = (venueId: string): string | null =>
  useDeclared(
    declareQuery({
      key: connectKeys.shortCode(venueId),
      fetch: () => fetchShortCode(http, venueId),
      refresh: { everyMs: 30 * SECOND },
      stored: false,
    }),
  ).data?.shortCode ?? null

export const lookUpShortCode = async (shortCode: string): Promise<string> =>
  (await findShortCode(http, shortCode)).venueId

export const useStartPhoneCheck = (): Write<void, PhoneCheck> =>
  useWrite(() => startPhoneCheck(http))

/** It asks again and again, since the live connection may be the very thing that is broken. */
export const usePhoneCheck = (checkId: string): UseQueryResult<PhoneCheck> =>
  useDeclared(
    declareQuery({
      key: connectKeys.phoneCheck(checkId),
      fetch: () => fetchPhoneCheck(http, checkId),
      refresh: { everyMs: 2 * SECOND },
      stored: false,
    }),
  )
