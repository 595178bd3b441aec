import type { Command } from '../context'
import { userTopic, venueTopic } from '../live/topics'

/** Tells the host's devices, and those who are looking at one of their venues. */
export async function tellSongbook(
  { db, tell }: Command,
  hostId: string,
  songsToDownload: number,
): Promise<void> {
  tell(userTopic(hostId), { type: 'songbook' })
  const venues = await db.selectFrom('venues').select('id').where('hostId', '=', hostId).execute()
  for (const { id } of venues)
    tell(venueTopic(id), { type: 'songbook', venueId: id, songsToDownload })
}
