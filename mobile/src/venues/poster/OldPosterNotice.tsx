import type { ReactElement, ReactNode } from 'react'
import { isOnLocalNetwork } from '@domain/address'
import { useNotePrinted, usePoster } from '@app/connect/hooks'
import { NoAddressNotice, useSharedAddress } from '@app/connect/shared-address'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'

/** Draws nothing while the posters that were printed still lead here. */
export function OldPosterNotice(props: {
  venueId: string
  /** The address that the host has just sent to a printer. */
  triedUrl?: string
  children?: ReactNode
}): ReactElement | null {
  const address = useSharedAddress()
  const printedUrl = usePoster(props.venueId).data?.printedUrl
  const noting = useNotePrinted(props.venueId)
  if (!address || !printedUrl || printedUrl === address.url) return null
  if (address.url === null) {
    // A server behind a proxy is rightly on loopback, and its posters are fine.
    return isOnLocalNetwork(printedUrl) ? <NoAddressNotice problem={address.problem} /> : null
  }
  const { url } = address
  const hasTried = props.triedUrl === url
  return (
    <Notice
      tone="danger"
      title="Your posters have an old address"
      message={`They were printed for ${printedUrl}, and the server is now at ${url}. Print them again.`}
    >
      {props.children}
      <Button
        label={hasTried ? 'The new ones are printed' : 'The old ones still work'}
        look={hasTried ? 'secondary' : 'quiet'}
        compact
        writes
        busy={noting.isPending}
        onPress={() => noting.mutate(url)}
      />
      <ErrorNotice error={noting.error} />
    </Notice>
  )
}
