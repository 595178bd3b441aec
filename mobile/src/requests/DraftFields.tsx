import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/account'
import { MAX_NOTE_LENGTH } from '@domain/request'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { TogglePill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import type { Draft, RequestFields } from './draft'
import { keyAdvice } from './key-memory'
import { KeyStepper } from './KeyStepper'

interface NameProps {
  values: RequestFields
  /** Offered as chips, where there are several. */
  names?: string[]
  nameHint?: string
  partnerHint?: string
  onChange(change: Draft): void
}

/** What a singer fills in. */
export function DraftFields({
  keyRemark,
  ...props
}: NameProps & { keyRemark: string | null }): ReactElement {
  const { values, onChange } = props
  return (
    <>
      <KeyStepper
        value={values.keyChange}
        onChange={keyChange => onChange({ keyChange })}
        remark={keyRemark ?? keyAdvice(values.keyChange)}
      />
      <NoteField value={values.note} onChangeText={note => onChange({ note })} />
      <NameFields {...props} />
    </>
  )
}

export function NameFields({ values, names = [], onChange, ...hints }: NameProps): ReactElement {
  const [wantsPartner, setWantsPartner] = useState(false)
  const addPartner = (partnerName: string): void => {
    setWantsPartner(true)
    onChange({ partnerName })
  }
  return (
    <Column gap="sm">
      <Field
        label="Singer name"
        value={values.singerName}
        onChangeText={singerName => onChange({ singerName })}
        {...NAME_INPUT}
        hint={hints.nameHint}
        error={values.singerName.trim() === '' && 'The host needs a name to call.'}
      />
      {names.length > 1 && (
        <Row gap="sm" wrap role="group" aria-label="Names on this phone">
          {names.map(singerName => (
            <TogglePill
              key={singerName}
              label={singerName}
              on={singerName === values.singerName.trim()}
              onPress={() => onChange({ singerName })}
            />
          ))}
        </Row>
      )}
      {wantsPartner || values.partnerName !== '' ? (
        <Field
          label="Partner"
          placeholder="Who sings it too?"
          value={values.partnerName}
          onChangeText={addPartner}
          {...NAME_INPUT}
          autoFocus={wantsPartner}
          hint={hints.partnerHint}
        />
      ) : (
        <Row>
          <Button
            label="Add a partner"
            icon={UserPlus}
            look="quiet"
            compact
            onPress={() => setWantsPartner(true)}
          />
        </Row>
      )}
    </Column>
  )
}

const NAME_INPUT = {
  maxLength: MAX_NAME_LENGTH,
  autoCapitalize: 'words',
  autoComplete: 'off',
  enterKeyHint: 'done',
} as const

export function NoteField(props: {
  value: string
  onChangeText(note: string): void
}): ReactElement {
  return (
    <Field
      label="Note for the host"
      placeholder="Optional: a birthday, a slow start…"
      maxLength={MAX_NOTE_LENGTH}
      counted
      enterKeyHint="done"
      {...props}
    />
  )
}
