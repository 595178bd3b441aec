import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useSignInOptions, useStartFederated } from '../../api/hooks/sign-in'
import { Button } from '../kit/Button'
import { ErrorNotice } from '../kit/Notice'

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
