import type { ReactElement } from 'react'
import { MAX_NOTE_LENGTH } from '@domain/request'
import { Field } from '../kit/Field'

export function NoteField(props: {
  value: string
  onChangeText(note: string): void
}): ReactElement {
  return (
    <Field
      label="Note for the host"
      placeholder="Optional: a duet, a birthday…"
      maxLength={MAX_NOTE_LENGTH}
      counted
      enterKeyHint="done"
      {...props}
    />
  )
}
