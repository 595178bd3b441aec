export const MAX_FAVOURITES = 500

/** It keeps the artist and title, by which it is found in other hosts' books too. */
export interface Favourite {
  songId: string
  artist: string
  title: string
}
