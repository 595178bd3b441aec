import { asOneLine } from '@domain/one-line'
import { KB } from '@domain/sizes'
import { calendarDate } from '@domain/time'
import type { Usage } from './usage'

const NONE = '-'

/** The name comes last, since a terminal draws some scripts twice as wide. */
const COLUMNS: Record<string, (account: Usage) => string | number> = {
  ID: ({ id }) => id,
  ROLE: ({ role }) => role,
  VENUES: ({ venues }) => venues,
  SONGS: ({ songs }) => songs,
  REQUESTS: ({ requests }) => requests,
  KB: ({ bytes }) => Math.ceil(bytes / KB),
  'LAST USED': ({ lastUsedAt }) => (lastUsedAt === null ? NONE : calendarDate(lastUsedAt, 0)),
  EMAIL: ({ email }) => email ?? NONE,
  NAME: ({ displayName }) => displayName,
}

/** Aligned columns. Control characters are taken out, so that a name cannot command the terminal. */
export function usageList(accounts: Usage[]): string {
  const columns = Object.entries(COLUMNS).map(([heading, valueOf]) => {
    const values = accounts.map(valueOf)
    const cells = [heading, ...values.map(value => asOneLine(String(value)))]
    const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), 0)
    return cells.map(cell =>
      typeof values[0] === 'number' ? cell.padStart(width) : cell.padEnd(width),
    )
  })
  return columns[0]
    .map((_, line) =>
      columns
        .map(cells => cells[line])
        .join('  ')
        .trimEnd(),
    )
    .join('\n')
}
