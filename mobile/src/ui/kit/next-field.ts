import { useRef } from 'react'
import type { TextInput } from 'react-native'
import type { InputProps } from './Field'

/** Spread the first on a field and the second on the one after it: the Next key then moves on. */
export function useNextField(): [from: InputProps, to: Pick<InputProps, 'ref'>] {
  const ref = useRef<TextInput>(null)
  const from: InputProps = {
    enterKeyHint: 'next',
    // Keeps the keyboard up.
    submitBehavior: 'submit',
    onSubmitEditing: () => ref.current?.focus(),
  }
  return [from, { ref }]
}
