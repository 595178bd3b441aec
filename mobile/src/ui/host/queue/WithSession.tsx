import type { ReactElement, ReactNode } from 'react'
import type { Session, Tonight } from '@domain/venue'
import type { useTonight } from '../../../api/hooks/venues'
import { Loaded } from '../../kit/States'
import { NoRequests } from './NoRequests'

interface Props {
  tonight: ReturnType<typeof useTonight>
  children(session: Session, tonight: Tonight): ReactNode
}

/** Shows its children for tonight's session, or else how to start one. */
export function WithSession({ tonight, children }: Props): ReactElement {
  return (
    <Loaded query={tonight}>
      {night =>
        night.session ? (
          children(night.session, night)
        ) : (
          <NoRequests
            title="The night has not started"
            message="Requests and singers appear here once requests are open."
          />
        )
      }
    </Loaded>
  )
}
