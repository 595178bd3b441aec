import type { ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/account'
import { MAX_NOTE_LENGTH } from '@domain/request'
import { Field } from '@app/ui/kit/Field'
import type { Draft, RequestFields } from './draft'
import { KeyStepper } from './KeyStepper'

interface Props {
  values: RequestFields
  keyRemark: string | null
  nameHint?: string
  onChange(change: Draft): void
}

export function DraftFields({ values, keyRemark, nameHint, onChange }: Props): ReactElement {
  return (
    <>
      <KeyStepper
        value={values.keyChange}
        onChange={keyChange => onChange({ keyChange })}
        remark={keyRemark}
      />
      <NoteField value={values.note} onChangeText={note => onChange({ note })} />
      <Field
        label="Singer name"
        value={values.singerName}
        onChangeText={singerName => onChange({ singerName })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        hint={nameHint}
        error={values.singerName.trim() === '' && 'The host needs a name to call.'}
      />
    </>
  )
}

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
