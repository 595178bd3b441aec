import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import type { ComponentType } from 'react'
import type { TextInputProps, ViewStyle } from 'react-native'

/** Tells its sheet when it has the keyboard, so that the sheet moves clear. */
export const SheetInput: ComponentType<TextInputProps> = BottomSheetTextInput

export const SHEET_CONTAINER_STYLE: ViewStyle = {}
