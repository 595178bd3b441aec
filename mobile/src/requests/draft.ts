import { singerNameKey, type SongRequest } from '@domain/request'
import { changesFrom } from '@app/lib/changes'

export interface RequestFields extends Pick<SongRequest, 'keyChange' | 'note' | 'singerName'> {
  /** Empty for none. */
  partnerName: string
  /** The version, for a song that has any. */
  code?: string
}

/** Only the fields that the user has touched. The others follow what is saved. */
export type Draft = Partial<RequestFields>

export const fieldsOf = ({
  keyChange,
  note,
  singerName,
  partner,
  songSnapshot,
}: SongRequest): RequestFields => ({
  keyChange,
  note,
  singerName,
  partnerName: partner?.name ?? '',
  code: songSnapshot.code ?? undefined,
})

/** What a save should send, or null if the draft changes nothing. */
export function changesOf(saved: RequestFields, draft: Draft): Draft | null {
  const changes = changesFrom<Draft>(saved, {
    ...draft,
    ...(draft.note !== undefined && { note: draft.note.trim() }),
    ...(draft.singerName !== undefined && { singerName: draft.singerName.trim() }),
    ...(draft.partnerName !== undefined && { partnerName: draft.partnerName.trim() }),
  })
  return Object.keys(changes).length > 0 ? changes : null
}

/** The account's name, then every other under which this phone has asked for a song tonight. */
export function namesOnPhone(displayName: string, mine: SongRequest[]): string[] {
  const names = [displayName, ...mine.filter(own => !own.asPartner).map(own => own.singerName)]
  const keys = names.map(singerNameKey)
  return names.filter((_name, at) => keys.indexOf(keys[at]) === at)
}
