import { sql, type Kysely } from 'kysely'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('requests').addColumn('onStageAt', 'bigint').execute()
  await schema.alterTable('requests').addColumn('onStageUntil', 'bigint').execute()
  await schema.alterTable('requests').addColumn('calledAhead', 'integer').execute()
  await schema
    .createIndex('on_stage_by_session')
    .on('requests')
    .column('sessionId')
    .where(sql<boolean>`"onStageUntil" is not null`)
    .execute()

  await schema.alterTable('sessions').addColumn('breakEndsAt', 'bigint').execute()
  await schema.alterTable('sessions').addColumn('resumedAt', 'bigint').execute()
}
