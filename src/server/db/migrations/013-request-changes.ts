import type { Kysely } from 'kysely'

const TEXT_COLUMNS = [
  'firstSongId',
  'firstPartnerName',
  'edits',
  'keyAnswer',
  'partnerName',
  'proposedPartner',
  'partnerSecret',
  'partnerAnswer',
]

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const column of TEXT_COLUMNS) {
    await schema.alterTable('requests').addColumn(column, 'text').execute()
  }
  await schema
    .alterTable('requests')
    .addColumn('partnerAccountId', 'text', column =>
      column.references('users.id').onDelete('set null'),
    )
    .execute()

  for (const [name, column] of [
    ['requests_by_partner', 'partnerAccountId'],
    ['partner_links', 'partnerSecret'],
  ]) {
    await schema
      .createIndex(name)
      .on('requests')
      .column(column)
      .where(column, 'is not', null)
      .execute()
  }
}
