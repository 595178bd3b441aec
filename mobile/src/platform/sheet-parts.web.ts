import type { ComponentType } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

/** The sheet library's own input throws on blur in a browser. */
export const SheetInput: ComponentType<TextInputProps> = TextInput

/**
 * A browser scrolls a merely hidden overflow to show a focused control, which lifts the sheet.
 * Safari 15 has no `clip`, and keeps the library's `hidden`.
 */
export const SHEET_CONTAINER_STYLE: object = CSS.supports('overflow', 'clip')
  ? { overflowX: 'clip', overflowY: 'clip' }
  : {}
