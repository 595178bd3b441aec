import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { HandOverCode } from '@domain/hand-over'
import { MINUTE, SECOND } from '@domain/time'
import { counted } from '@domain/wording'
import { useNow } from '@app/lib/clock'
import type { CurrentItem } from '@app/queue/board'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { LoadingState } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'
import { useHandOverCode } from './hooks'

const STEPS = [
  '1. They scan your poster and type a name.',
  '2. In the menu, they open My Requests.',
  '3. They tap “I have a code from the host”.',
]

interface Props {
  item: CurrentItem
  onClose(): void
}

export function HandOverSheet({ item, onClose }: Props): ReactElement {
  const [{ singer, request }] = useState(item)
  const issuing = useHandOverCode(request.id)
  const { mutate: issue, data: issued } = issuing
  useEffect(() => issue(), [issue])
  const now = useNow(SECOND)
  const timeLeft = issued ? Date.parse(issued.expiresAt) - now : 0

  function body(): ReactElement {
    if (item.isGone)
      return <Notice tone="accent" message="That request is no longer on the list." />
    if (item.request.patronId !== request.patronId) {
      return (
        <>
          <Notice tone="success" message={`${singer} has their requests on that phone now.`} />
          <Button label="Done" onPress={onClose} />
        </>
      )
    }
    if (issued && timeLeft > 0) return <Code code={issued.code} timeLeft={timeLeft} />
    if (!issued && !issuing.error) return <LoadingState label="Making a code" />
    return (
      <>
        {issued && <Notice tone="accent" message="That code ran out before it was used." />}
        <Submit label="Make a new code" write={issuing} onPress={() => issue()} />
      </>
    )
  }

  return (
    <Sheet
      title={`Move ${singer} to a phone`}
      subtitle="It gets all their requests of tonight, and keeps their places"
      onClose={onClose}
    >
      {body()}
    </Sheet>
  )
}

function Code({ code, timeLeft }: Pick<HandOverCode, 'code'> & { timeLeft: number }): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <Text kind="display" color="accentText" selectable centered style={styles.code}>
          {code}
        </Text>
        <Text kind="detail" color="dim" centered>
          {`It works once, for ${counted(Math.ceil(timeLeft / MINUTE), 'more minute')}.`}
        </Text>
      </Card>
      <Column gap="xs">
        {STEPS.map(step => (
          <Text key={step}>{step}</Text>
        ))}
      </Column>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xl },
  code: { letterSpacing: SPACE.hair, fontVariant: ['tabular-nums'] },
})
