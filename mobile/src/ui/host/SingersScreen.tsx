import Megaphone from 'lucide-react-native/icons/megaphone'
import { useState, type ReactElement } from 'react'
import { useTonight } from '../../api/hooks/venues'
import { MessageSheet } from '../alerts/MessageSheet'
import { Button } from '../kit/Button'
import { Screen } from '../kit/Screen'
import type { ScreenProps } from '../shell/routes'
import { BlockedList } from './queue/BlockedList'
import { SingerList } from './queue/SingerList'
import { WithSession } from './queue/WithSession'

export default function SingersScreen({ route }: ScreenProps<'Singers'>): ReactElement {
  const tonight = useTonight(route.params.venueId)
  const [messaging, setMessaging] = useState(false)
  const session = tonight.data?.session

  return (
    <Screen
      title="Singers"
      subtitle="Tonight, in turn order"
      scrolls={!session}
      footer={
        session && (
          <Button
            label="Message everyone"
            icon={Megaphone}
            writes
            onPress={() => setMessaging(true)}
          />
        )
      }
    >
      <WithSession tonight={tonight}>{({ id }) => <SingerList sessionId={id} />}</WithSession>
      {!session && <BlockedList />}
      {session && messaging && (
        <MessageSheet sessionId={session.id} onClose={() => setMessaging(false)} />
      )}
    </Screen>
  )
}
