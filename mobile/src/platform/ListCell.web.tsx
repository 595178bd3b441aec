import { useLayoutEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import type { ListCellProps } from './ListCell'

/**
 * FlashList reuses its elements in any order, and Tab follows the elements. Where a browser has
 * `reading-flow`, this makes it follow the rows.
 */
export function ListCell({ ref, index, ...view }: ListCellProps): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current as unknown as HTMLElement
    cell.parentElement!.style.setProperty('reading-flow', 'source-order')
    cell.style.setProperty('reading-order', String(index))
  }, [ref, index])
  return <View ref={ref} {...view} />
}
