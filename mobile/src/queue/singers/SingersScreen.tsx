import Megaphone from 'lucide-react-native/icons/megaphone'
import { useState, type ReactElement } from 'react'
import { useTonight } from '@app/night/hooks'
import { MessageSheet } from '@app/queue/calling/MessageSheet'
import { WithSession } from '@app/queue/NoSession'
import { Button } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import type { ScreenProps } from '@app/ui/routes'
import { BlockedList } from './BlockedList'
import { SingerList } from './SingerList'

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
