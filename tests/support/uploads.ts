import type { SongName } from '../../src/domain/search/same-song'
import { FULL_BATCH, uploadOrderOf } from '../../src/domain/song-upload'

/** A library as OpenKJ sends it: A to Z, each batch backwards, and a song lost after each full one. */
export function batchesOf(library: readonly SongName[]): SongName[][] {
  const songs = library
    .map(({ artist, title }) => ({
      song: { artist, title },
      order: uploadOrderOf({ artist, title }),
    }))
    .sort((one, other) => (one.order < other.order ? -1 : 1))
    .map(({ song }) => song)
  const batches: SongName[][] = []
  for (
    let at = 0;
    batches.length === 0 || batches.at(-1)!.length === FULL_BATCH;
    at += FULL_BATCH + 1
  )
    batches.push(songs.slice(at, at + FULL_BATCH).reverse())
  return batches
}
