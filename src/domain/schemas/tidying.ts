import Joi from 'joi'
import { MAX_HIDDEN_BY_NAME, type HiddenListChange } from '../hiding'
import { MAX_TIDIED_A_CALL, MAX_TWINS, type ArtistRename, type Tidying } from '../tidying'
import { identifier } from './common'
import { songSchema } from './song'

const artist = songSchema.extract('artist')

export const artistNameSchema = Joi.object<{ artist: string }>({ artist })

const artists = (most: number): Joi.ArraySchema => Joi.array().max(most).items(artist.optional())
const songIds = (most: number): Joi.ArraySchema => Joi.array().max(most).items(identifier())

/** With A to B and B to C, a call that was sent again would move A's songs on to C. */
function refuseChains(renames: ArtistRename[], { message }: Joi.CustomHelpers): unknown {
  const leaving = new Set(renames.flatMap(({ from, to }) => from.filter(name => name !== to)))
  const name = renames.find(({ to }) => leaving.has(to))?.to
  return name === undefined
    ? renames
    : message({ custom: '{{#name}} cannot be both a new name and renamed in one call.' }, { name })
}

export const tidyingSchema = Joi.object<Tidying>({
  tidyingId: identifier(),
  renames: Joi.array()
    .max(MAX_TIDIED_A_CALL)
    .items(Joi.object<ArtistRename>({ from: artists(MAX_TWINS).required(), to: artist }))
    .custom(refuseChains),
  merges: Joi.array().max(MAX_TIDIED_A_CALL).items(songIds(MAX_TWINS)),
})

export const hiddenListChangeSchema = Joi.object<HiddenListChange>({
  hideArtists: artists(MAX_HIDDEN_BY_NAME),
  showArtists: artists(MAX_HIDDEN_BY_NAME),
  hideSongIds: songIds(MAX_HIDDEN_BY_NAME),
  showSongIds: songIds(MAX_HIDDEN_BY_NAME),
})
