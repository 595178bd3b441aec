import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { useSignInOptions, useStartFederated } from './hooks'

/** Federated sign-in. It draws nothing unless the operator has set a provider up. */
export function ProviderButton(): ReactElement | null {
  const providerName = useSignInOptions().data?.providerName
  const start = useStartFederated()
  if (!providerName) return null
  return (
    <>
      <Button
        label={`Continue with ${providerName}`}
        look="secondary"
        icon={KeyRound}
        writes
        busy={start.isPending}
        onPress={() => start.mutate()}
      />
      <ErrorNotice error={start.error} />
    </>
  )
}
