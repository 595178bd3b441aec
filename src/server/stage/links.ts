import type { Db } from '../db/store'

export async function findStageVenueId(db: Db, stageKey: string): Promise<string | undefined> {
  const link = await db
    .selectFrom('stageLinks')
    .select('venueId')
    .where('stageKey', '=', stageKey)
    .executeTakeFirst()
  return link?.venueId
}
