// The backups that a server on SQLite makes by itself. Each name begins with its day, in UTC.
import { existsSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { calendarDate, DAY } from '@domain/time'
import { backupFolderOf, type DataLocation } from './folders'
import { SCRATCH_PREFIX } from './sqlite-file'

const KEPT_FOR = 7 * DAY
const NAME = /^(\d{4}-\d\d-\d\d)-(daily|before-[\w-]+)\.sqlite$/

export const backupFile = (
  location: DataLocation,
  now: number,
  reason: 'daily' | `before-${string}`,
): string => join(backupFolderOf(location), `${calendarDate(now, 0)}-${reason}.sqlite`)

function namesIn(folder: string): string[] {
  return existsSync(folder) ? readdirSync(folder).sort() : []
}

export function newestBackup(location: DataLocation): string | undefined {
  const folder = backupFolderOf(location)
  const name = namesIn(folder).findLast(candidate => NAME.test(candidate))
  return name && join(folder, name)
}

/** With those dated far ahead by a wrong clock, and the drafts of any that were interrupted. */
export function outdatedBackups(location: DataLocation, now: number): string[] {
  const folder = backupFolderOf(location)
  const today = Date.parse(calendarDate(now, 0))
  return namesIn(folder)
    .filter(name =>
      name.startsWith(SCRATCH_PREFIX)
        ? statSync(join(folder, name)).mtimeMs < now - DAY
        : Math.abs(today - Date.parse(NAME.exec(name)?.[1] ?? '')) > KEPT_FOR,
    )
    .map(name => join(folder, name))
}
