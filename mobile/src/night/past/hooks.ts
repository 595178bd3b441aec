import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'
import type { List } from '@domain/api'
import type { NightRecord, PastNight } from '@domain/past-night'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { saveCsv } from '@app/platform/files'
import { exportNight, fetchNightRecord, fetchPastNights } from './api'
import { pastKeys } from './keys'

export const usePastNights = (venueId: string, next: number): UseQueryResult<List<PastNight>> =>
  useDeclared(
    declareQuery({
      key: pastKeys.nights(venueId, next),
      fetch: () => fetchPastNights(http, venueId, next),
      refresh: { on: [{ type: 'venue', venueId }, { type: 'queue' }] },
      stored: false,
    }),
  )

export const useNightRecord = (sessionId: string): UseQueryResult<NightRecord> =>
  useDeclared(
    declareQuery({
      key: pastKeys.record(sessionId),
      fetch: () => fetchNightRecord(http, sessionId),
      refresh: { on: [{ type: 'venue' }, { type: 'queue', sessionId }] },
      stored: false,
    }),
  )

/** It only reads, so it is not a write. */
export const useExportNight = (sessionId: string): UseMutationResult<boolean, Error, string> =>
  useMutation({
    mutationFn: async date => saveCsv(`night-${date}.csv`, await exportNight(http, sessionId)),
  })
