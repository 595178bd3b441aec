import type { PartnerInvitation } from '@domain/partner'
import type { SongRequest } from '@domain/request'
import { pathTo, type Http } from '@app/api/http'

/** The same secret each time, until it is used. */
export const makePartnerLink = async (http: Http, requestId: string): Promise<string> =>
  (await http.post(pathTo('/requests/:id/partner-link', requestId))).secret

export const fetchPartnerInvitation = (http: Http, secret: string): Promise<PartnerInvitation> =>
  http.get(pathTo('/partner-links/:id', secret))

export const joinAsPartner = (http: Http, secret: string): Promise<SongRequest> =>
  http.post(pathTo('/partner-links/:id/join', secret))

export const declineInvitation = (http: Http, secret: string): Promise<unknown> =>
  http.post(pathTo('/partner-links/:id/decline', secret))
