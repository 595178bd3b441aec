import type { ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/account'
import { Field } from '../kit/Field'
import type { Draft, RequestFields } from './draft'
import { KeyStepper } from './KeyStepper'
import { NoteField } from './NoteField'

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
