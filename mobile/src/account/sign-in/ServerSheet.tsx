import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { readServerUrl } from '@domain/links'
import { VERBATIM } from '@app/account/fields'
import { checkServer, leaveAccount } from '@app/account/this-device'
import { useAccount } from '@app/api/current-account'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { Sheet } from '@app/ui/kit/Sheet'

async function moveTo(address: string): Promise<void> {
  const serverUrl = readServerUrl(address)
  if (!serverUrl) throw new Error('An address looks like karaoke.example.com.')
  await checkServer(serverUrl)
  await leaveAccount(serverUrl)
}

export default function ServerSheet({ onClose }: { onClose(): void }): ReactElement {
  const [address, setAddress] = useState(useAccount.getState().serverUrl)
  // Not `useWrite`: this is needed most when the present server does not answer.
  const move = useMutation({ mutationFn: () => moveTo(address), onSuccess: onClose })
  return (
    <Sheet title="Server" subtitle="Where your account and your venues are" onClose={onClose}>
      <Field
        label="Server address"
        inputMode="url"
        {...VERBATIM}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => move.mutate()}
        hint="Your host can tell you. The link from a venue's QR code works too."
        error={move.error?.message}
      />
      <Button label="Use this server" busy={move.isPending} onPress={() => move.mutate()} />
    </Sheet>
  )
}
