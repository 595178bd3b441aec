import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('openkjKeys')
    .addColumn('hostId', 'text', column => ownedBy('users.id')(primary(column)))
    .addColumn('hash', 'text', column => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastCalledAt', 'bigint')
    .addColumn('venueId', 'text')
    .addColumn('serial', 'integer', required)
    .addColumn('digest', 'text', required)
    .addColumn('refusals', 'integer', required)
    .addColumn('refusal', 'text')
    .addColumn('refusedAt', 'bigint')
    .execute()

  await schema
    .createTable('openkjRequests')
    .addColumn('requestId', 'text', column => ownedBy('requests.id')(primary(column)))
    .addColumn('listed', 'text', required)
    .addColumn('taken', 'text')
    .execute()
}
