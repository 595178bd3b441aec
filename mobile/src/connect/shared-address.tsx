// Whatever another device will open gets its address here, and never from `account.serverUrl`.
import type { ReactElement, ReactNode } from 'react'
import type { NoAddressReason } from '@domain/address'
import { isLoopback } from '@domain/links'
import { useAccount } from '@app/api/current-account'
import { Notice } from '@app/ui/kit/Notice'
import { LoadingState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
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

/** Draws what needs an address for other devices, or else says how to get one. */
export function WithSharedUrl({ children }: { children(url: string): ReactNode }): ReactNode {
  const address = useSharedAddress()
  if (!address) return <LoadingState label="Finding the address" />
  return address.url === null ? (
    <NoAddressNotice problem={address.problem} />
  ) : (
    children(address.url)
  )
}
