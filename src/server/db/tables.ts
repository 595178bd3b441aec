import type { AccountTables } from '../accounts/tables'
import type { BrowseTables } from '../browse/tables'
import type { CallTables } from '../calls/tables'
import type { RequestTables } from '../requests/tables'
import type { SongbookTables } from '../songbook/tables'
import type { VenueTables } from '../venues/tables'

/** Instants are stored as epoch milliseconds, and booleans as a `Flag`, on both databases. */
export type Tables = AccountTables &
  VenueTables &
  SongbookTables &
  BrowseTables &
  RequestTables &
  CallTables
