import type { ComponentType, RefObject } from 'react'
import { View, type ViewProps } from 'react-native'

export interface ListCellProps extends ViewProps {
  ref: RefObject<View | null>
  index: number
}

/** The frame of a FlashList row. On a phone it needs to do nothing more. */
export const ListCell = View as unknown as ComponentType<ListCellProps>
