import { sql, type Kysely } from 'kysely'
import { ownedBy, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db
  // Neither `songId` is a reference: a song that Undo brings back has its count and its pick again.
  await schema
    .createTable('sungCounts')
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('songId', 'text', required)
    .addColumn('times', 'integer', required)
    .addPrimaryKeyConstraint('sung_counts_key', ['hostId', 'songId'])
    .execute()
  await sql`
    insert into "sungCounts" ("hostId", "songId", "times")
    select "venues"."hostId", "requests"."songId", count(*)
    from "requests"
    join "sessions" on "sessions"."id" = "requests"."sessionId"
    join "venues" on "venues"."id" = "sessions"."venueId"
    where "requests"."status" = 'sung' and "requests"."replacedBy" is null
    group by "venues"."hostId", "requests"."songId"`.execute(db)

  await schema
    .createTable('sungVersions')
    .addColumn('hostId', 'text', column => ownedBy('users.id')(column).primaryKey())
    .addColumn('version', 'integer', required)
    .execute()
  await sql`insert into "sungVersions" select distinct "hostId", 1 from "sungCounts"`.execute(db)

  await schema
    .createTable('picks')
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('songId', 'text', required)
    .addColumn('pickedAt', 'bigint', required)
    .addPrimaryKeyConstraint('picks_key', ['hostId', 'songId'])
    .execute()

  await schema
    .createTable('wishes')
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('id', 'text', required)
    .addColumn('accountId', 'text', ownedBy('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('artist', 'text', required)
    .addColumn('askedAt', 'bigint', required)
    .addPrimaryKeyConstraint('wishes_key', ['hostId', 'id', 'accountId'])
    .execute()
  await schema.createIndex('wishes_by_account').on('wishes').column('accountId').execute()
}
