import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement, ReactNode } from 'react'
import type { Session, Tonight } from '@domain/venue'
import type { useTonight } from '../../../api/hooks/venues'
import { Button } from '../../kit/Button'
import { EmptyState, Loaded } from '../../kit/States'

interface Props {
  tonight: ReturnType<typeof useTonight>
  children(session: Session, tonight: Tonight): ReactNode
}

/** Shows its children for tonight's session, or else how to start one. */
export function WithSession({ tonight, children }: Props): ReactElement {
  const navigation = useNavigation()
  return (
    <Loaded query={tonight}>
      {night =>
        night.session ? (
          children(night.session, night)
        ) : (
          <EmptyState
            icon={Mic}
            title="The night has not started"
            message="Requests and singers appear here once requests are open."
          >
            <Button
              label="Go to the dashboard"
              onPress={() => navigation.navigate('Dashboard', undefined, { pop: true })}
            />
          </EmptyState>
        )
      }
    </Loaded>
  )
}
