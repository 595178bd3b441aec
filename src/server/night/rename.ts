// A row's `singerName` is always fit for the room to see: a name that awaits the host lies beside it.
import type { SongRequest } from '@domain/request'
import type { RequestRow } from './tables'

type Naming = Pick<RequestRow, 'singerName' | 'proposedName' | 'renamedFrom' | 'renamedBy'>

const UNMARKED = { proposedName: null, renamedFrom: null, renamedBy: null }

/**
 * What setting a name changes in a row, or null for nothing. The host approves a name by setting it,
 * and so never approves one that they have not seen.
 */
export function renameSinger(
  row: RequestRow,
  name: string,
  byHost: boolean,
): Partial<Naming> | null {
  const latest = row.proposedName ?? row.singerName
  if (name === latest) return byHost && row.proposedName ? { ...UNMARKED, singerName: name } : null

  if (byHost) {
    const mark = row.accountId !== null && { renamedFrom: latest, renamedBy: 'host' as const }
    return { ...UNMARKED, singerName: name, ...mark }
  }
  if (row.status !== 'pending') return name === row.singerName ? UNMARKED : { proposedName: name }
  const renamedFrom = row.renamedBy === 'patron' ? row.renamedFrom : latest
  const mark = name !== renamedFrom && { renamedFrom, renamedBy: 'patron' as const }
  return { ...UNMARKED, singerName: name, ...mark }
}

/** What to change in a row that the host accepts while their screen shows an earlier name. */
export function holdUnseenName(
  row: RequestRow,
  shownName = row.singerName,
): Partial<Naming> | null {
  if (shownName === row.singerName || row.renamedBy === 'host') return null
  return { ...UNMARKED, singerName: shownName, proposedName: row.singerName }
}

/** The name as the singer and the host see it. */
export function presentName(row: Naming): Pick<SongRequest, 'singerName' | 'renamed'> {
  const { singerName, proposedName, renamedFrom, renamedBy } = row
  if (proposedName !== null) {
    return {
      singerName: proposedName,
      renamed: { from: singerName, by: 'patron', awaitsApproval: true },
    }
  }
  const renamed = renamedBy && { from: renamedFrom!, by: renamedBy, awaitsApproval: false }
  return { singerName, renamed }
}
