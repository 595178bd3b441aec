import type { ReactElement } from 'react'
import { isOnLocalNetwork } from '@domain/address'
import { Fold } from '@app/ui/kit/Fold'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

type Cause = [title: string, fix: string]

const LOCAL_CAUSES: Cause[] = [
  [
    'The phone is on mobile data',
    'Join the same Wi-Fi as the server’s computer, and turn off any VPN. If the phone says that the Wi-Fi has no internet, tell it to stay connected.',
  ],
  [
    'The computer’s firewall is in the way',
    'Allow incoming connections to Node.js. On Windows, also mark this Wi-Fi as a private network. On Linux, open the port that ends the address above.',
  ],
  [
    'The guest Wi-Fi keeps devices apart',
    'Ask the venue to turn off “client isolation” or “AP isolation”, or bring a small router of your own.',
  ],
  [
    'The computer is on two networks',
    'If the address above is not its address on this Wi-Fi, start the server with --public-url and the right one.',
  ],
]

const NAMED_CAUSES: Cause[] = [
  [
    'The phone is not online',
    'A guest Wi-Fi may want its sign-in page first. Try mobile data too: if that works, the Wi-Fi blocks this address.',
  ],
  [
    'The name leads to the venue’s own network',
    'Then the phone must be on that Wi-Fi, with “client isolation” off in the router.',
  ],
  [
    'A firewall or proxy is in the way',
    'The server’s firewall must let in this address’s port, and --public-url must be the address that the proxy serves.',
  ],
  [
    'The phone warns about the certificate',
    'Phones trust only a public certificate for this very name.',
  ],
]

/** A phone that cannot reach the server cannot say why, so these are the causes, likeliest first. */
export function NothingArrives({ url, isLate }: { url: string; isLate: boolean }): ReactElement {
  return (
    <Fold
      title="Nothing happens?"
      detail="If the page does not open on the phone"
      heldOpen={isLate}
    >
      {(isOnLocalNetwork(url) ? LOCAL_CAUSES : NAMED_CAUSES).map(([title, fix]) => (
        <Column key={title} gap="hair">
          <Text kind="strong">{title}</Text>
          <Text kind="detail" color="dim">
            {fix}
          </Text>
        </Column>
      ))}
    </Fold>
  )
}
