import type { List } from '@domain/api'
import { BYTE_ORDER_MARK } from '@domain/csv/write'
import type { NightRecord, PastNight } from '@domain/past-night'
import { pathTo, type Http } from '@app/api/http'

export const fetchPastNights = (http: Http, venueId: string, next = 0): Promise<List<PastNight>> =>
  http.get(pathTo('/venues/:id/sessions', venueId), { next })

export const fetchNightRecord = (http: Http, sessionId: string): Promise<NightRecord> =>
  http.get(pathTo('/sessions/:id/record', sessionId))

/** Reading a reply as text drops its byte order mark in some runtimes only. */
export const exportNight = async (http: Http, sessionId: string): Promise<string> =>
  BYTE_ORDER_MARK + (await http.get(pathTo('/sessions/:id/export', sessionId))).trimStart()
