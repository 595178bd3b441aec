import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

/** In screens from either end. */
export const NEAR_AN_END = 1.5
/** In points. Each row drawn ahead is drawn again on every keystroke. */
export const DRAW_AHEAD = 80
/** In points below the edge, so that a sliver of the row above does not count as the top one. */
export const TOP_ROW_AT = 8

/** Keep `rows` and the three functions of a row stable: every row on screen follows a change. */
export interface LongListProps<Row> {
  rows: Row[]
  /** The list goes back to its top when this changes. Otherwise it keeps its place as rows change. */
  subject: string
  /** No key of one subject may come up in another. */
  keyOf(row: Row): string
  /** A row's elements are used again only for a row of its type. */
  typeOf(row: Row): string
  renderRow(row: Row): ReactElement | null
  empty?: ReactElement
  /** Under the last row. */
  ending?: ReactElement
  /** Given while there are more rows to add above. */
  onNearStart?(): void
  onNearEnd(): void
  /** Told on scrolling which row is at the top. */
  onTopRow?(row: Row): void
  showsScrollBar: boolean
  contentStyle: StyleProp<ViewStyle>
}
