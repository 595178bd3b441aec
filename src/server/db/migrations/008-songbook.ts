import { sql, type ColumnBuilderCallback, type Kysely } from 'kysely'

const counter: ColumnBuilderCallback = column => column.notNull().defaultTo(0)

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db

  await schema.alterTable('songbooks').addColumn('textBytes', 'bigint', counter).execute()
  await sql`update "songbooks" set "textBytes" = (
    select coalesce(sum(octet_length("artist" || "title" || coalesce("code", ''))), 0)
    from "songs" where "songbookId" = "songbooks"."id")`.execute(db)

  await schema.alterTable('imports').addColumn('undoBytes', 'bigint', counter).execute()
  await sql`update "imports" set "undoBytes" = (
    select coalesce(sum(octet_length("songs")), 0)
    from "replacedSongs" where "importKey" = "imports"."key")`.execute(db)

  await schema
    .alterTable('imports')
    .addColumn('kind', 'text', column => column.notNull().defaultTo('import'))
    .execute()
}
