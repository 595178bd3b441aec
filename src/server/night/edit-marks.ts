// Each side is shown what the other changed in a request, so a row remembers the value before.
import { isDeepStrictEqual } from 'node:util'
import type { Edit, Editor, RequestEdits } from '@domain/request'
import type { RequestRow } from './tables'

/** Several changes in a row by one side are one, and none if they end where they began. */
function mark<Value>(
  earlier: Edit<Value> | undefined,
  [before, after]: Value[],
  by: Editor,
): Edit<Value> | undefined {
  if (isDeepStrictEqual(before, after)) return earlier
  const from = earlier?.by === by ? earlier.from : before
  return isDeepStrictEqual(from, after) ? undefined : { from, by }
}

export const editsOf = ({ edits }: RequestRow): RequestEdits | undefined =>
  edits === null ? undefined : (JSON.parse(edits) as RequestEdits)

/** The row's `edits` once it has become `after`. A walk-up has no other side. */
export function markEdits(before: RequestRow, after: RequestRow, by: Editor): string | null {
  if (before.accountId === null) return null
  const earlier = editsOf(before)
  const both = <Value>(read: (row: RequestRow) => Value): Value[] => [before, after].map(read)
  const edits: RequestEdits = {
    song: mark(
      earlier?.song,
      both(({ artist, title }) => ({ artist, title })),
      by,
    ),
    keyChange: mark(
      earlier?.keyChange,
      both(row => row.keyChange),
      by,
    ),
    note: mark(
      earlier?.note,
      both(row => row.note),
      by,
    ),
    partnerName: mark(
      earlier?.partnerName,
      both(row => row.proposedPartner ?? row.partnerName ?? ''),
      by,
    ),
  }
  return Object.values(edits).some(Boolean) ? JSON.stringify(edits) : null
}
