import { useMemo, useState, type ReactElement } from 'react'
import type { PlanOffer, SubscriptionStatus } from '@domain/subscription'
import { useAccount } from '@app/api/current-account'
import { serverSubscriptions } from '@app/plans/hooks'
import { PlanPanel } from '@app/plans/PlanPanel'
import { describeOffer } from '@app/plans/wording'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { Screen } from '@app/ui/kit/Screen'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SwitchOnOffer } from '@app/venues/manage/SwitchOnOffer'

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
      <SwitchOnOffer />
      {managing && (
        <Sheet title="Manage subscription" onClose={() => setManaging(false)}>
          <Text color="dim">
            A plan never renews by itself, so there is nothing to cancel. It counts active venues
            only: switch one off to make room for another, or to take a smaller plan.
          </Text>
          <Column gap="xs">
            <Text kind="strong">Whoever runs this server knows you as</Text>
            <Text selectable color="dim">
              {account}
            </Text>
          </Column>
          <Button label="Choose active venues" onPress={openVenues} />
        </Sheet>
      )}
    </Screen>
  )
}
