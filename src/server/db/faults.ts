import { OperatorError } from '../common/operator-error'

/** PostgreSQL could not be reached, or the connection to it broke. */
export class DatabaseUnreachable extends Error {
  constructor(cause: Error & { code?: string }) {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    super(cause.message || cause.code)
  }
}

/** Another command holds a row that this one needs. `row` is the same for all who wait for it. */
export class RowLocked extends Error {
  constructor(readonly row: string) {
    super('another command kept a row locked')
  }
}

export class DamagedFile extends OperatorError {}

export const damaged = (file: string, how: string): DamagedFile =>
  new DamagedFile(`${file} is damaged (${how}).`)

export const isDamage = (error: Error & { code?: string }): boolean =>
  error instanceof DamagedFile || /^SQLITE_(CORRUPT|NOTADB)/.test(String(error.code))

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/
const CANNOT_WRITE = /^(SQLITE_IOERR|SQLITE_READONLY|EROFS$|EFBIG$|EIO$|25006$|58030$)/
/** PostgreSQL's classes 08, 53 and 57 are a lost connection, no resources, and a shutdown. */
const UNAVAILABLE = /^(SQLITE_(BUSY|CANTOPEN)|(08|53|57)\w{3}$|25P03$)/

export type StorageFault = 'disk_full' | 'storage_failed' | 'database_unavailable'

/** Tells a fault of the disk or the database from a mistake in our code. */
export function storageFaultOf(error: Error & { code?: string }): StorageFault | null {
  const code = String(error.code)
  if (DISK_FULL.test(code)) return 'disk_full'
  if (CANNOT_WRITE.test(code)) return 'storage_failed'
  const isOutOfReach = error instanceof DatabaseUnreachable || error instanceof RowLocked
  if (isOutOfReach || isDamage(error) || UNAVAILABLE.test(code)) return 'database_unavailable'
  return null
}

/** The row that a new one belongs to, such as the caller's account, was deleted a moment ago. */
export const isMissingOwner = ({ code }: { code?: string }): boolean =>
  code === '23503' || code === 'SQLITE_CONSTRAINT_FOREIGNKEY'
