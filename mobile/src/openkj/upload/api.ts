import type { UploadReview, Uploads, UploadSettings } from '@domain/song-upload'
import { pathTo, type Http } from '@app/api/http'
import { BULK } from '@app/songbook/manage/api'

export const fetchUploads = (http: Http): Promise<Uploads> => http.get('/songbook/uploads')

export const saveUploadSettings = (http: Http, settings: UploadSettings): Promise<unknown> =>
  http.patch('/songbook/uploads', settings)

export const forgetUpload = (http: Http, importId: string): Promise<unknown> =>
  http.delete(pathTo('/songbook/uploads/:id', importId))

export const fetchUploadReview = (http: Http): Promise<UploadReview> =>
  http.get('/songbook/upload-review', undefined, BULK)
