// A finished import in figures. Those that are zero are left out.
import type { PastImport } from '@domain/song-import'
import type { ImportOutcome, ImportRun } from './api'

export interface Figure {
  label: string
  count: number
}

const figuresOf = (counts: Iterable<[string, number | undefined]>): Figure[] =>
  [...counts].flatMap(([label, count]) => (count ? [{ label, count }] : []))

const versionCountOf = (plan: ImportRun['plan']): number =>
  plan.keepsVersions ? plan.extraCodeCount : 0

/** Only the server's record, `logged`, knows what became of songs that the book already had. */
export function changeFigures(
  { plan, replacement }: ImportRun,
  { imported }: ImportOutcome,
  logged: PastImport | null,
): Figure[] {
  return figuresOf([
    ['Songs added', imported],
    ['Songs that stayed', replacement?.keptCount],
    ['Songs removed', replacement?.removed.length],
    ['Codes kept as versions', versionCountOf(plan)],
    ['Songs with changed codes', replacement?.recoded.length ?? logged?.recoded],
    ['Songs with changed tags', replacement?.retaggedCount ?? logged?.retagged],
  ])
}

export function skippedFigures({ plan }: ImportRun, outcome: ImportOutcome): Figure[] {
  const byReason = new Map<string, number>()
  for (const { reason } of outcome.rejected) byReason.set(reason, (byReason.get(reason) ?? 0) + 1)
  const versionCount = versionCountOf(plan)
  return figuresOf([
    ['Its code was kept as a version', versionCount],
    ['The song is in the file twice', plan.repeated.length - versionCount],
    ['The song was already in your book', outcome.duplicates.length - plan.repeated.length],
    ...byReason,
  ])
}
