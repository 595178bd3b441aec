import type { Helper, HelperInvitation } from '@domain/helper'
import type { Venue } from '@domain/venue'
import { itemsOf, pathTo, type Http } from '@app/api/http'

export const fetchHelpers = (http: Http, venueId: string): Promise<Helper[]> =>
  itemsOf(http.get(pathTo('/venues/:id/helpers', venueId)))

export const inviteHelper = (
  http: Http,
  venueId: string,
  forNight = false,
): Promise<HelperInvitation> => http.post(pathTo('/venues/:id/helpers', venueId), { forNight })

export const revokeHelper = (http: Http, venueId: string, helperId: string): Promise<unknown> =>
  http.delete(pathTo('/venues/:id/helpers/:helperId', venueId, helperId))

export const acceptInvitation = (http: Http, code: string): Promise<Venue> =>
  http.post('/helpers/accept', { code })

export const fetchHelpedVenues = (http: Http): Promise<Venue[]> =>
  itemsOf(http.get('/helpers/venues'))

export const stopHelping = (http: Http, venueId: string): Promise<unknown> =>
  http.delete(pathTo('/helpers/venues/:id', venueId))
