import type { SongRequest } from '@domain/request'
import { changesFrom } from '@app/lib/changes'

export type RequestFields = Pick<SongRequest, 'keyChange' | 'note' | 'singerName'>

/** Only the fields that the patron has touched. The others follow what is saved. */
export type Draft = Partial<RequestFields>

/** What a save should send, or null if the draft changes nothing. */
export function changesOf(saved: RequestFields, draft: Draft): Draft | null {
  const changes = changesFrom<Draft>(saved, {
    ...draft,
    ...(draft.note !== undefined && { note: draft.note.trim() }),
    ...(draft.singerName !== undefined && { singerName: draft.singerName.trim() }),
  })
  return Object.keys(changes).length > 0 ? changes : null
}
