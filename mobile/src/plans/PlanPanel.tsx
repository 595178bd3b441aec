import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeAllowance, type SubscriptionStatus } from '@domain/subscription'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ChoiceCard } from '@app/ui/kit/ChoiceCard'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useRestorePlan, useSubscribe, useSubscription } from './hooks'
import type { SubscriptionService } from './service'
import { paymentNote, planName, planStanding, suggestedPlan } from './wording'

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
          <Text kind="display" role="heading" aria-level={2}>
            {planName(status.productId)}
          </Text>
          <Pill label={label} tone={tone} />
        </Row>
        <Text color="dim">{expiry}</Text>
      </Column>
      {warning && <Notice tone={tone} message={warning} />}
      <Column gap="sm">
        <Text kind="strong">
          Using {activeVenues} of {describeAllowance(maxVenues)}
        </Text>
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
      <Text kind="detail" color="dim" centered>
        {paymentNote(status)}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  share: { flexGrow: 1 },
})
