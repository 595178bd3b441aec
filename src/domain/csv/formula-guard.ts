/**
 * A spreadsheet would run a cell that starts like this, so export puts an apostrophe before it and
 * import takes that off. Text that has such apostrophes of its own gets one more.
 */
export const NEEDS_GUARD = /^'*[=+\-@＝＋－＠\t\r]/

export const withoutGuard = (cell: string): string =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell
