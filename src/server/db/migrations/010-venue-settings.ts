import type { Kysely } from 'kysely'

const SETTINGS = [
  ['rotation', 'integer', 0],
  ['autoAccept', 'integer', 0],
  ['showQueue', 'integer', 0],
  ['hideExplicit', 'integer', 0],
  ['listed', 'integer', 1],
  ['twelveHour', 'integer', 0],
  ['hiddenWords', 'text', '[]'],
  ['houseRules', 'text', ''],
] as const

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [name, type, unset] of SETTINGS) {
    await schema
      .alterTable('venues')
      .addColumn(name, type, column => column.notNull().defaultTo(unset))
      .execute()
  }
}
