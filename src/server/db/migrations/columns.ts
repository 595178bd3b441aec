import type { ColumnBuilderCallback } from 'kysely'

export const primary: ColumnBuilderCallback = column => column.primaryKey().notNull()

export const required: ColumnBuilderCallback = column => column.notNull()

/** A required reference whose row goes when the row that it points at goes. */
export const ownedBy =
  (target: string): ColumnBuilderCallback =>
  column =>
    column.notNull().references(target).onDelete('cascade')
