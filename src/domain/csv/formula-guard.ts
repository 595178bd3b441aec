/**
 * A spreadsheet would run a cell that starts like this, so export puts an apostrophe before it and
 * import takes that off. Text that has such apostrophes of its own gets one more.
 */
export const NEEDS_GUARD = /^'*[=+\-@＝＋－＠\t\r]/

/** Some programs write ="007", so that a spreadsheet keeps the zeros. */
const TEXT_AS_FORMULA = /^="([^"]*)"$/

export function withoutGuard(cell: string): string {
  if (cell[0] === '=') return cell.replace(TEXT_AS_FORMULA, '$1').trim()
  return cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell
}
