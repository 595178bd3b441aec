import { MINUTE } from '@domain/time'
import type { Http } from '@app/api/http'

export const fetchMakers = async (http: Http): Promise<string[]> =>
  (await http.get('/songbook/makers')).makers

/** Every song with several versions is put in this order before the reply. */
export const orderMakers = (http: Http, makers: string[]): Promise<unknown> =>
  http.put('/songbook/makers', { makers }, { timeout: MINUTE })
