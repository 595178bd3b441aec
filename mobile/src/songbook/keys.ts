import { keyGroups } from '@app/api/keys'

export const songKeys = {
  favourites: ['favourites'],
  book: (source: string) => [...keyGroups.songs, 'book', source],
  songCount: [...keyGroups.songs, 'count'],
  lastImport: [...keyGroups.songs, 'last-import'],
  makers: [...keyGroups.songs, 'makers'],
  deletions: [...keyGroups.songs, 'deletions'],
  tidyings: [...keyGroups.songs, 'tidyings'],
  uploads: [...keyGroups.songs, 'uploads'],
  uploadReview: (states: string[]) => [...keyGroups.songs, 'upload-review', ...states],
  hiddenList: (venueId: string) => [...keyGroups.songs, 'hidden', venueId],
  currentBook: ['current-songbook'],
  songSearch: (venueId: string | undefined, words: string | false) => [
    'song-search',
    venueId,
    words,
  ],
} as const
