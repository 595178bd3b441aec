import { useMemo, useState, type ReactElement } from 'react'
import type { PlanOffer, SubscriptionStatus } from '@domain/subscription'
import { serverSubscriptions } from '../../api/hooks/subscription'
import { useAccount } from '../../state/account'
import { Button } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { confirm } from '../kit/Dialog'
import { Screen } from '../kit/Screen'
import { Sheet } from '../kit/Sheet'
import { Column } from '../kit/Stack'
import type { ScreenProps } from '../shell/routes'
import { describeOffer } from './plan-wording'
import { PlanPanel } from './PlanPanel'

const confirmPlan = (offer: PlanOffer, held: SubscriptionStatus): Promise<boolean> =>
  confirm({
    title: `Subscribe to ${offer.name}?`,
    message: describeOffer(offer, held),
    confirmLabel: 'Subscribe',
  })

export default function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const account = useAccount(({ user }) => user?.email ?? user?.id)
  const [managing, setManaging] = useState(false)
  const service = useMemo(
    () => serverSubscriptions({ confirmPlan, showManagement: async () => setManaging(true) }),
    [],
  )

  function openVenues(): void {
    setManaging(false)
    navigation.navigate('Venues')
  }

  return (
    <Screen title="Subscription">
      <PlanPanel service={service} />
      {managing && (
        <Sheet title="Manage subscription" onClose={() => setManaging(false)}>
          <Copy color="dim">
            A plan never renews by itself, so there is nothing to cancel. It counts active venues
            only: switch one off to make room for another, or to take a smaller plan.
          </Copy>
          <Column gap="xs">
            <Copy kind="strong">Whoever runs this server knows you as</Copy>
            <Copy selectable color="dim">
              {account}
            </Copy>
          </Column>
          <Button label="Choose active venues" onPress={openVenues} />
        </Sheet>
      )}
    </Screen>
  )
}
