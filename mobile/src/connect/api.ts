import type { ServerAddress } from '@domain/address'
import type { Done } from '@domain/api'
import type { PhoneCheck, PhoneReport } from '@domain/phone-check'
import type { PosterRecord } from '@domain/poster'
import { pathTo, type Http } from '@app/api/http'

export const fetchServerAddress = (http: Http): Promise<ServerAddress> => http.get('/address')

export const fetchPoster = (http: Http, venueId: string): Promise<PosterRecord> =>
  http.get(pathTo('/venues/:id/poster', venueId))

export const notePrinted = (
  http: Http,
  venueId: string,
  printedUrl: string,
): Promise<PosterRecord> => http.put(pathTo('/venues/:id/poster', venueId), { printedUrl })

export const fetchShortCode = (
  http: Http,
  venueId: string,
): Promise<{ shortCode: string | null }> => http.get(pathTo('/venues/:id/short-code', venueId))

export const findShortCode = (http: Http, shortCode: string): Promise<{ venueId: string }> =>
  http.get(pathTo('/short-codes/:id', shortCode))

export const startPhoneCheck = (http: Http): Promise<PhoneCheck> => http.post('/phone-checks')

export const fetchPhoneCheck = (http: Http, checkId: string): Promise<PhoneCheck> =>
  http.get(pathTo('/phone-checks/:id', checkId))

export const sendPhoneReport = (http: Http, checkId: string, report: PhoneReport): Promise<Done> =>
  http.put(pathTo('/phone-checks/:id', checkId), report)
