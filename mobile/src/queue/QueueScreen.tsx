import { useIsFocused } from '@react-navigation/native'
import Coffee from 'lucide-react-native/icons/coffee'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Megaphone from 'lucide-react-native/icons/megaphone'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Users from 'lucide-react-native/icons/users'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { useTonight } from '@app/night/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import { Loaded } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { useIsWide } from '@app/ui/theme'
import { useVenue } from '@app/venues/hooks'
import type { Task } from './actions'
import { useSessionRequests } from './hooks'
import { WithSession } from './NoSession'
import { QueueBoard } from './QueueBoard'
import { sessionLine } from './wording'

/** On a narrower phone it would crowd out the title. The venue's form has the same switches. */
const ROOM_FOR_OPTIONS = 360

export default function QueueScreen({ route, navigation }: ScreenProps<'Queue'>): ReactElement {
  const { venueId } = route.params
  const wide = useIsWide()
  const hasRoomForOptions = useWindowDimensions().width >= ROOM_FOR_OPTIONS
  const tonight = useTonight(venueId)
  const venue = useVenue(venueId).data
  const venueName = venue?.name
  const [task, setTask] = useState<Task | null>(null)

  const session = tonight.data?.session
  const Tool = wide ? Button : IconButton
  const tool = { look: 'bare', ...(wide && { compact: true }) } as const
  const tools = (
    <>
      {wide && session?.state === 'open' && (
        <Tool
          {...tool}
          label="Break"
          icon={Coffee}
          writes
          onPress={() => setTask({ kind: 'break' })}
        />
      )}
      {wide && (
        <Tool
          {...tool}
          label="Message everyone"
          icon={Megaphone}
          writes
          onPress={() => setTask({ kind: 'messageAll' })}
        />
      )}
      <Tool
        {...tool}
        label="Finished"
        icon={ListChecks}
        onPress={() => setTask({ kind: 'finished' })}
      />
      <Tool
        {...tool}
        label="Singers"
        icon={Users}
        onPress={() => navigation.navigate('Singers', { venueId })}
      />
      {hasRoomForOptions && (
        <Tool
          {...tool}
          label="Options"
          icon={SlidersHorizontal}
          onPress={() => setTask({ kind: 'options' })}
        />
      )}
    </>
  )

  return (
    <Screen
      title="Queue"
      subtitle={session ? sessionLine(session, venue, wide ? venueName : undefined) : venueName}
      actions={session && tools}
      scrolls={false}
      wide={wide}
    >
      <WithSession tonight={tonight}>
        {(current, { restorable }) => (
          <SessionQueue
            key={current.id}
            session={current}
            venue={venue}
            restorable={restorable}
            task={task}
            onTask={setTask}
          />
        )}
      </WithSession>
    </Screen>
  )
}

function SessionQueue(props: Omit<ComponentProps<typeof QueueBoard>, 'requests'>): ReactElement {
  const query = useSessionRequests(props.session.id, useIsFocused())
  return (
    <Loaded query={query} loadingLabel="Loading the queue">
      {requests => <QueueBoard {...props} requests={requests} />}
    </Loaded>
  )
}
