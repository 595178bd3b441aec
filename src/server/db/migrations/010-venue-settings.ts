import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

const VENUE_COLUMNS = [
  ['rotation', 'integer', 0],
  ['autoAccept', 'integer', 0],
  ['showQueue', 'integer', 0],
  ['hideExplicit', 'integer', 0],
  ['listed', 'integer', 1],
  ['twelveHour', 'integer', 0],
  ['hiddenWords', 'text', '[]'],
  ['houseRules', 'text', ''],
  ['helperIds', 'text', '[]'],
] as const

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [name, type, unset] of VENUE_COLUMNS) {
    await schema
      .alterTable('venues')
      .addColumn(name, type, column => column.notNull().defaultTo(unset))
      .execute()
  }

  await schema.alterTable('users').addColumn('helpsAt', 'text').execute()
  await schema
    .createTable('helpers')
    .addColumn('id', 'text', primary)
    .addColumn('venueId', 'text', ownedBy('venues.id'))
    .addColumn('userId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addColumn('codeHash', 'text', column => column.unique())
    .addColumn('invitedAt', 'bigint', required)
    .execute()
  await schema.createIndex('helpers_by_venue').on('helpers').column('venueId').execute()
  await schema.createIndex('helpers_by_user').on('helpers').column('userId').execute()
}
