import { sql, type Kysely } from 'kysely'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('headsUpAt', 'integer').execute()

  await schema
    .createIndex('latest_requests_by_account')
    .on('requests')
    .columns(['accountId', 'createdAt'])
    .execute()
  await schema.dropIndex('requests_by_account').execute()
  await schema
    .createIndex('rejected_by_account')
    .on('requests')
    .columns(['accountId', 'sessionId'])
    .where(sql<boolean>`"status" = 'rejected'`)
    .execute()
  await schema
    .createIndex('calls_by_account')
    .on('requests')
    .columns(['accountId', 'calledAt'])
    .where(sql<boolean>`"status" = 'upnext'`)
    .execute()
  await schema.dropIndex('requests_by_partner').execute()
  await schema
    .createIndex('requests_by_partner')
    .on('requests')
    .columns(['partnerAccountId', 'createdAt'])
    .where('partnerAccountId', 'is not', null)
    .execute()
}
