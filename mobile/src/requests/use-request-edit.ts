import { useState } from 'react'
import { isSameChoice, type RequestChange, type SongRequest } from '@domain/request'
import type { BookSong } from '@domain/search/songbook'
import { changesOf, fieldsOf, type Draft, type RequestFields } from './draft'

export interface RequestEdit {
  values: RequestFields
  /** Set once another song is picked. */
  newSong: BookSong | null
  /** What a save sends, or null for nothing. */
  changes: RequestChange | null
  edit(change: Draft): void
  /** Another song starts on `keyChange`, since a key belongs to its song. */
  pick(song: BookSong, keyChange: number): void
}

/** A singer's or host's changes to a request. What they leave alone follows the server. */
export function useRequestEdit(
  request: SongRequest,
  /** The version on which another song starts. */
  versionFor?: (song: BookSong) => string | undefined,
): RequestEdit {
  const [draft, setDraft] = useState<Draft>({})
  const [picked, setPicked] = useState<BookSong | null>(null)
  const isAnother = (song: BookSong): boolean =>
    !isSameChoice({ ...song, songId: song.id }, { ...request.songSnapshot, songId: request.songId })
  const newSong = picked && isAnother(picked) ? picked : null
  const saved = fieldsOf(request)
  const changes = changesOf(saved, draft)
  return {
    values: { ...saved, ...draft },
    newSong,
    changes: newSong
      ? {
          ...changes,
          songId: newSong.id,
          code: draft.code,
          shownSong: { artist: newSong.artist, title: newSong.title },
        }
      : changes,
    edit: change => setDraft(earlier => ({ ...earlier, ...change })),
    pick(song, keyChange) {
      setPicked(song)
      setDraft(earlier => ({
        ...earlier,
        keyChange: isAnother(song) ? keyChange : request.keyChange,
        code: isAnother(song) ? versionFor?.(song) : saved.code,
      }))
    },
  }
}
