import { useState, type ReactElement } from 'react'
import { NameField } from '@app/account/fields'
import { Submit } from '@app/ui/kit/Submit'
import { useJoinAsGuest } from './hooks'

interface Props {
  hint: string
  blankError: string
  label: string
  onJoin?(): void
}

// One field does not earn the form libraries a place in a patron's first download.
export function GuestForm({ hint, blankError, label, onJoin }: Props): ReactElement {
  const join = useJoinAsGuest()
  const [name, setName] = useState('')
  const [tried, setTried] = useState(false)
  const isBlank = name.trim() === ''

  function submit(): void {
    setTried(true)
    if (isBlank || join.isPending) return
    onJoin?.()
    join.mutate(name)
  }

  return (
    <>
      <NameField
        value={name}
        onChangeText={setName}
        hint={hint}
        error={tried && isBlank && blankError}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Submit label={label} write={join} onPress={submit} />
    </>
  )
}
