import type { OpenkjCall } from '@domain/openkj'
import type { SongName } from '@domain/search/same-song'
import type { Context } from '../db/context'
import type { Db } from '../db/store'
import { badInput } from '../http/refusal'
import type { KeyActor } from '../venues'

type Step = (context: Context, actor: KeyActor, call: OpenkjCall) => Promise<void>

export const clearDatabase: Step = async () => {
  throw badInput('This server takes no upload from OpenKJ. Import its CSV export instead.')
}

export const addSongs: Step = clearDatabase

/** Some requests' songs as OpenKJ spells them, in the same order. */
export const uploadedNames = async (
  _db: Db,
  _hostId: string,
  songs: (SongName & { songId: string })[],
): Promise<SongName[]> => songs
