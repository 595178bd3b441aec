import { sql, type Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('venues')
    .addColumn('id', 'text', primary)
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('addressText', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('timezone', 'text', required)
    .addColumn('requestOpenOffsetMin', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('hours', 'text', required)
    .addColumn('skippedDates', 'text', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute()
  await schema.createIndex('venues_by_host').on('venues').column('hostId').execute()
  await schema.createIndex('venues_by_place').on('venues').columns(['lat', 'lng']).execute()
  await schema.createIndex('venues_by_due').on('venues').column('dueAt').execute()

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('venueId', 'text', ownedBy('venues.id'))
    .addColumn('date', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('opensAt', 'bigint', required)
    .addColumn('closesAt', 'bigint', required)
    .addColumn('slotEndsAt', 'bigint')
    .addColumn('opensUtcOffsetMin', 'integer', required)
    .addColumn('closesUtcOffsetMin', 'integer', required)
    .addColumn('openedAt', 'bigint')
    .addColumn('closedAt', 'bigint')
    .addColumn('lastCall', 'integer', required)
    .execute()
  await schema
    .createIndex('sessions_by_venue')
    .on('sessions')
    .columns(['venueId', 'closedAt'])
    .execute()
  await schema
    .createIndex('one_open_and_one_scheduled_session')
    .unique()
    .on('sessions')
    .columns(['venueId', 'state'])
    .where(sql<boolean>`"closedAt" is null`)
    .execute()
}
