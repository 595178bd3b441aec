import type { UseQueryResult } from '@tanstack/react-query'
import {
  UPLOAD_SILENCE,
  type UploadReview,
  type Uploads,
  type UploadSettings,
} from '@domain/song-upload'
import { http } from '@app/api/client'
import { declareQuery, HOST_REFRESH_EVERY, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { songKeys } from '@app/songbook/keys'
import { fetchUploadReview, fetchUploads, forgetUpload, saveUploadSettings } from './api'

const uploadsQuery = declareQuery<Uploads>({
  key: songKeys.uploads,
  fetch: () => fetchUploads(http),
  refresh: {
    on: [{ type: 'uploads' }],
    instants: ({ items }) =>
      items.map(({ state, lastBatchAt }) =>
        state === 'arriving' ? Date.parse(lastBatchAt) + UPLOAD_SILENCE : null,
      ),
    everyMs: HOST_REFRESH_EVERY,
  },
  stored: false,
})

export const useUploads = (): UseQueryResult<Uploads> => useDeclared(uploadsQuery)

export const useSaveUploadSettings = (): Write<UploadSettings, unknown> =>
  useWrite<UploadSettings>(
    settings => saveUploadSettings(http, settings),
    [songKeys.uploads],
    async ({ notNew }) => ((await fetchUploads(http)).notNew === notNew ? null : undefined),
  )

export const useForgetUpload = (): Write<string, unknown> =>
  useWrite<string>(
    importId => forgetUpload(http, importId),
    [songKeys.uploads],
    async id =>
      (await fetchUploads(http)).items.some(({ importId }) => importId === id) ? undefined : null,
  )

/** It reads the whole book, so it follows the uploads' states and not each of their batches. */
export const useUploadReview = ({ items }: Uploads): UseQueryResult<UploadReview> =>
  useDeclared(
    declareQuery({
      key: songKeys.uploadReview(items.map(({ importId, state }) => `${importId} ${state}`)),
      fetch: () => fetchUploadReview(http),
      refresh: { on: [{ type: 'songbook' }] },
      stored: false,
      gcTime: 0,
    }),
  )
