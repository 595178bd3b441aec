import { sql, type RawBuilder, type SqlBool } from 'kysely'
import type { UserRow } from '../accounts'
import type { Db } from '../db/store'

export interface Usage extends Pick<UserRow, 'id' | 'role' | 'email' | 'displayName'> {
  venues: number
  songs: number
  /** Those that it made, and those made at its venues. */
  requests: number
  /** An estimate, of its songs, what undo keeps of them, its requests and its favourites. */
  bytes: number
  /** Null when it is signed in nowhere. */
  lastUsedAt: number | null
}

/** What a row takes beside the text that is measured, with its indexes. */
const ROW_BYTES = { song: 60, request: 800, favourite: 250 }

const total = (query: RawBuilder<unknown>): RawBuilder<number> => sql`coalesce((${query}), 0)`

const requests = sql<number>`(
  (select count(*) from "requests" where "accountId" = "users"."id") +
  (select count(*) from "requests"
    join "sessions" on "sessions"."id" = "sessionId" join "venues" on "venues"."id" = "venueId"
    where "hostId" = "users"."id" and coalesce("accountId", '') != "users"."id"))`

const songBytes = total(sql`"textBytes" + "songCount" * ${sql.lit(ROW_BYTES.song)}`)

const undoBytes = total(
  sql`select sum("undoBytes") from "imports" where "songbookId" = "songbooks"."id"`,
)

const favouriteBytes = sql`(select count(*) * ${sql.lit(ROW_BYTES.favourite)}
  from "favourites" where "userId" = "users"."id")`

/** The accounts that store the most come first. `matching` is an id, or part of an email or a name. */
export function readUsage(db: Db, limit: number, matching = ''): Promise<Usage[]> {
  const text = sql`lower(coalesce("email", '') || ' ' || "displayName")`
  return db
    .selectFrom('users')
    .leftJoin('songbooks', 'songbooks.hostId', 'users.id')
    .select(['users.id', 'role', 'email', 'displayName'])
    .select([
      total(sql`select count(*) from "venues" where "hostId" = "users"."id"`).as('venues'),
      sql<number>`coalesce("songCount", 0)`.as('songs'),
      requests.as('requests'),
      sql<number>`${songBytes} + ${undoBytes} + ${favouriteBytes} +
        ${requests} * ${sql.lit(ROW_BYTES.request)}`.as('bytes'),
      sql<number | null>`(select max("lastUsedAt") from "tokens" where "userId" = "users"."id")`.as(
        'lastUsedAt',
      ),
    ])
    .$if(matching !== '', query =>
      query.where(where =>
        where('users.id', '=', matching).or(
          sql<SqlBool>`replace(${text}, lower(${matching}), '') != ${text}`,
        ),
      ),
    )
    .orderBy('bytes', 'desc')
    .orderBy('users.createdAt', 'desc')
    .limit(limit)
    .execute()
}
