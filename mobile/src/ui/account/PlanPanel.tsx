import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeAllowance, type SubscriptionStatus } from '@domain/subscription'
import { useRestorePlan, useSubscribe, useSubscription } from '../../api/hooks/subscription'
import type { SubscriptionService } from '../../subscription/service'
import { Button } from '../kit/Button'
import { Card } from '../kit/Card'
import { Copy, SectionLabel } from '../kit/Copy'
import { ErrorNotice, Notice } from '../kit/Notice'
import { Pill } from '../kit/Pill'
import { ProgressRail } from '../kit/ProgressRail'
import { Column, Row } from '../kit/Stack'
import { Loaded } from '../kit/States'
import { toast } from '../kit/Toast'
import { ChoiceCard } from './ChoiceCard'
import { paymentNote, planName, planStanding, suggestedPlan } from './plan-wording'

interface Props {
  service: SubscriptionService
  status: SubscriptionStatus
}

/** The plan and its actions, over any `SubscriptionService`. */
export function PlanPanel({ service }: Pick<Props, 'service'>): ReactElement {
  return (
    <Loaded query={useSubscription(service)}>
      {status => (
        <>
          <CurrentPlan service={service} status={status} />
          {status.selfService ? (
            <PlanChoice service={service} status={status} />
          ) : (
            <Notice message={paymentNote(status)} />
          )}
        </>
      )}
    </Loaded>
  )
}

function CurrentPlan({ service, status }: Props): ReactElement {
  const { activeVenues, maxVenues } = status
  const { label, tone, expiry, warning } = planStanding(status)
  const restore = useRestorePlan(service)
  const announce = (found: SubscriptionStatus): void =>
    toast(`${planName(found.productId)}. ${planStanding(found).expiry}.`)

  return (
    <Card>
      <Column gap="hair">
        <Row wrap style={styles.apart}>
          <Copy kind="display" role="heading" aria-level={2}>
            {planName(status.productId)}
          </Copy>
          <Pill label={label} tone={tone} />
        </Row>
        <Copy color="dim">{expiry}</Copy>
      </Column>
      {warning && <Notice tone={tone} message={warning} />}
      <Column gap="sm">
        <Copy kind="strong">
          Using {activeVenues} of {describeAllowance(maxVenues)}
        </Copy>
        <ProgressRail label="Active venues" done={activeVenues / maxVenues} />
      </Column>
      <Row gap="sm" wrap>
        <Button
          label="Restore"
          look="secondary"
          compact
          writes
          busy={restore.isPending}
          onPress={() => restore.mutate(undefined, { onSuccess: announce })}
          style={styles.share}
        />
        <Button
          label="Manage"
          look="secondary"
          compact
          onPress={() => service.openManagement()}
          style={styles.share}
        />
      </Row>
      <ErrorNotice error={restore.error} />
    </Card>
  )
}

function PlanChoice({ service, status }: Props): ReactElement {
  const [chosenId, setChosenId] = useState<string>()
  const chosen = status.offers.find(offer => offer.productId === chosenId) ?? suggestedPlan(status)
  const subscribe = useSubscribe(service)
  const tooSmall = chosen.refusal
  const take = (): void =>
    subscribe.mutate(chosen.productId, {
      onSuccess: outcome =>
        toast(
          outcome === 'subscribed' ? `You are on ${chosen.name}.` : 'Your plan has not changed.',
        ),
    })

  return (
    <Column>
      <SectionLabel>Plans</SectionLabel>
      <Column gap="sm" role="radiogroup" aria-label="Plans">
        {status.offers.map(plan => (
          <ChoiceCard
            key={plan.productId}
            title={plan.name}
            detail={describeAllowance(plan.maxVenues)}
            chosen={plan === chosen}
            onPress={() => setChosenId(plan.productId)}
          />
        ))}
      </Column>
      {tooSmall ? (
        <Notice tone="accent" message={tooSmall} />
      ) : (
        <ErrorNotice error={subscribe.error} />
      )}
      <Button
        label="Subscribe"
        writes
        disabled={tooSmall !== null}
        busy={subscribe.isPending}
        onPress={take}
      />
      <Copy kind="detail" color="dim" centered>
        {paymentNote(status)}
      </Copy>
    </Column>
  )
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  share: { flexGrow: 1 },
})
