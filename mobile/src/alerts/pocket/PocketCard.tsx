import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors, type Tone } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { usePush } from '@app/alerts/hooks'
import type { PocketRing } from './pocket-ring'
import type { PocketState } from './state'
import { describePocket, OFFER } from './wording'

function statusOf({ playback, step, result }: PocketState): { label: string; tone: Tone } {
  if (playback === 'off') return { label: 'Off', tone: 'neutral' }
  if (playback === 'paused') return { label: 'Paused', tone: 'danger' }
  if (step) return { label: 'Testing', tone: 'accent' }
  if (!result) return { label: 'Untested', tone: 'accent' }
  return result === 'passed'
    ? { label: 'Tested', tone: 'success' }
    : { label: 'Test failed', tone: 'danger' }
}

/** Offers the ring, and then says how far this phone can be trusted with it. */
export function PocketCard({ pocket }: { pocket: PocketRing }): ReactElement {
  const colors = useColors()
  const state = usePush(push => push.pocketState)
  const connected = usePush(push => push.connected)
  return (
    <Card>
      <Column gap="sm" role="status">
        <Row gap="sm">
          <Vibrate size={SIZE.icon} color={colors.accentText} />
          <Column grow>
            <Text kind="strong">Ring in my pocket</Text>
          </Column>
          <Pill {...statusOf(state)} />
        </Row>
        <Text kind={state.step ? 'strong' : 'detail'} color={state.step ? 'text' : 'dim'}>
          {describePocket(state, connected) ?? OFFER}
        </Text>
      </Column>
      <Row gap="sm">
        {actionsOf(pocket, state).map(([label, onPress], index) => (
          <Column key={label} grow>
            <Button label={label} look={index ? 'quiet' : 'secondary'} compact onPress={onPress} />
          </Column>
        ))}
      </Row>
    </Card>
  )
}

type Action = [label: string, onPress: () => void]

function actionsOf(pocket: PocketRing, { playback, step, result }: PocketState): Action[] {
  const switchOff: Action = ['Switch off', () => pocket.stop()]
  if (playback === 'off') return [['Ring in my pocket', () => pocket.start()]]
  if (step === 'asking') {
    return [
      ['I heard it', () => pocket.answerTest(true)],
      ['I did not', () => pocket.answerTest(false)],
    ]
  }
  const cancel: Action = ['Cancel the test', () => pocket.cancelTest()]
  if (step && step !== 'cutShort') return [cancel]
  if (playback === 'paused') return [['Resume', () => pocket.start()], switchOff]
  if (step) return [['Test again', () => pocket.beginTest()], cancel]
  return [[result ? 'Test again' : 'Test it', () => pocket.beginTest()], switchOff]
}
