// Whatever another device will open gets its address here, and never from `account.serverUrl`.
import { useState, type ReactElement, type ReactNode } from 'react'
import type { NoAddressReason } from '@domain/address'
import { isLoopback } from '@domain/links'
import { useAccount } from '@app/api/current-account'
import { copyText } from '@app/platform/copy-text'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { LoadingState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useServerAddress } from './hooks'

export type SharedAddress = { url: string } | { url: null; problem: NoAddressReason }

/** The public address, else the server's network address, and never loopback. Undefined at first. */
export function useSharedAddress(): SharedAddress | undefined {
  const serverUrl = useAccount(account => account.serverUrl)
  const { data, isLoading, errorUpdateCount } = useServerAddress()
  if (isLoading && errorUpdateCount === 0) return undefined
  if (data?.url) return { url: data.url }
  return isLoopback(serverUrl)
    ? { url: null, problem: data?.reason ?? 'use_own' }
    : { url: serverUrl }
}

const FIXES: Record<NoAddressReason, { message: string; commands?: string[] }> = {
  loopback_only: {
    message:
      'The server is open to this computer only. Stop it with Ctrl-C, and start it with the first command below, or the second if you installed it as a package.',
    commands: ['npm run lan', 'karaoke-request serve --lan'],
  },
  no_network: {
    message: 'The server’s computer is on no local network. Connect it to the venue’s Wi-Fi.',
  },
  use_own: {
    message:
      'This address works on this device only. Open the app at the address that phones use, or give that address to the server with --public-url.',
  },
}

export function NoAddressNotice({ problem }: { problem: NoAddressReason }): ReactElement {
  const { message, commands } = FIXES[problem]
  return (
    <Notice tone="accent" title="Phones cannot reach this server yet" message={message}>
      {commands?.map(command => (
        <Text key={command} kind="strong" selectable>
          {command}
        </Text>
      ))}
    </Notice>
  )
}

/** Makes a link from a server's address. */
type LinkAt = (serverUrl: string) => string

/** While no phone can get in, a second browser can. It is never a code, which would be scanned. */
function OwnComputerLink({ linkAt }: { linkAt: LinkAt }): ReactElement {
  const link = linkAt(useAccount(account => account.serverUrl))
  const [error, setError] = useState<Error | null>(null)
  const copy = (): void =>
    void copyText(link).then(how => how === 'copied' && toast('Link copied'), setError)
  return (
    <Card style={{ alignSelf: 'stretch' }}>
      <Text kind="heading">Try it on this computer</Text>
      <Text kind="detail" color="dim">
        Open this link in a private window or another browser. It does not work on a phone.
      </Text>
      <Text kind="detail" selectable>
        {link}
      </Text>
      <Button label="Copy link" look="secondary" compact onPress={copy} />
      <ErrorNotice error={error} />
    </Card>
  )
}

interface WithUrlProps {
  /** The link to offer for this computer while there is no address. */
  linkAt?: LinkAt
  children(url: string): ReactNode
}

/** Draws what needs an address for other devices, or else says how to get one. */
export function WithSharedUrl({ linkAt, children }: WithUrlProps): ReactNode {
  const address = useSharedAddress()
  if (!address) return <LoadingState label="Finding the address" />
  if (address.url !== null) return children(address.url)
  return (
    <>
      <NoAddressNotice problem={address.problem} />
      {linkAt && <OwnComputerLink linkAt={linkAt} />}
    </>
  )
}
