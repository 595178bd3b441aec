import type { HiddenList, HiddenListChange } from '@domain/hiding'
import { pathTo, type Http } from '@app/api/http'

export const fetchHiddenList = (http: Http, venueId: string): Promise<HiddenList> =>
  http.get(pathTo('/venues/:id/hidden', venueId))

export const changeHiddenList = (
  http: Http,
  venueId: string,
  change: HiddenListChange,
): Promise<HiddenList> => http.patch(pathTo('/venues/:id/hidden', venueId), change)
