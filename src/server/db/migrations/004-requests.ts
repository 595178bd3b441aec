import { sql, type Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('requests')
    .addColumn('id', 'text', primary)
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('arrival', 'integer', required)
    .addColumn('patronId', 'text', required)
    .addColumn('accountId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addColumn('singerName', 'text', required)
    .addColumn('songId', 'text', required)
    .addColumn('artist', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('code', 'text')
    .addColumn('isNewSong', 'integer', required)
    .addColumn('keyChange', 'integer', column =>
      column.notNull().check(sql`"keyChange" between -6 and 6`),
    )
    .addColumn('note', 'text', required)
    .addColumn('firstKeyChange', 'integer', required)
    .addColumn('firstNote', 'text', required)
    .addColumn('firstSingerName', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('position', 'integer')
    .addColumn('positionAtClose', 'integer')
    .addColumn('rejectReason', 'text')
    .addColumn('cancelledBy', 'text')
    .addColumn('replacedBy', 'text')
    .addColumn('turnAt', 'bigint')
    .addColumn('calledAt', 'bigint')
    .addColumn('deliveredAt', 'bigint')
    .addColumn('answer', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addCheckConstraint(
      'only_accepted_have_a_position',
      sql`("status" = 'accepted') = ("position" is not null)`,
    )
    .execute()

  const index = (name: string): ReturnType<typeof schema.createIndex> =>
    schema.createIndex(name).on('requests')
  await index('requests_in_order').unique().columns(['sessionId', 'arrival']).execute()
  await index('requests_by_account').columns(['accountId', 'sessionId']).execute()
  await index('waiting_requests')
    .columns(['sessionId', 'patronId'])
    .where(sql<boolean>`"status" in ('pending', 'accepted')`)
    .execute()
  await index('one_request_a_position')
    .unique()
    .columns(['sessionId', 'position'])
    .where(sql<boolean>`"position" is not null`)
    .execute()
  await index('one_request_up_next')
    .unique()
    .column('sessionId')
    .where(sql<boolean>`"status" = 'upnext'`)
    .execute()
  await index('turns_taken')
    .columns(['sessionId', 'turnAt'])
    .where(sql<boolean>`"turnAt" is not null`)
    .execute()
  await index('played_songs')
    .columns(['sessionId', 'songId'])
    .where(sql<boolean>`"status" in ('accepted', 'upnext', 'sung')`)
    .execute()

  await schema
    .createTable('blocks')
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('patronId', 'text', ownedBy('users.id'))
    .addColumn('singerName', 'text', required)
    .addColumn('blockedAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_key', ['hostId', 'patronId'])
    .execute()
  await schema.createIndex('blocks_by_patron').on('blocks').column('patronId').execute()
}
