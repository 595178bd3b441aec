import type { ReactElement } from 'react'
import { useMyVenues } from '../../api/hooks/venues'
import { useAccount } from '../../state/account'
import { usePreferences } from '../../state/preferences'
import { Copy } from '../kit/Copy'
import { usePreload } from '../kit/on-demand'
import { Screen } from '../kit/Screen'
import { Column } from '../kit/Stack'
import { Loaded } from '../kit/States'
import { Queue } from '../shell/screens'
import { SetupCard, useStepsLeft } from './dashboard/SetupCard'
import { VenueDashboard } from './dashboard/VenueDashboard'
import { VenuePicker } from './dashboard/VenuePicker'

const NEEDED_NEXT = [Queue]

export default function DashboardScreen(): ReactElement {
  const query = useMyVenues()
  const pickedId = usePreferences(preferences => preferences.hostVenueId)
  const venues = query.data ?? []
  const venue =
    venues.find(({ id }) => id === pickedId) ??
    venues.find(({ session }) => session?.state === 'open') ??
    venues.find(({ active }) => active) ??
    venues.at(0)
  usePreload(NEEDED_NEXT, venue?.session?.state === 'open')
  return (
    <Screen title="Dashboard" wide={venue !== undefined}>
      <Loaded query={query}>
        {() =>
          venue ? (
            <VenueDashboard
              key={venue.id}
              venue={venue}
              picker={<VenuePicker venues={venues} picked={venue} />}
            />
          ) : (
            <FirstVisit />
          )
        }
      </Loaded>
    </Screen>
  )
}

function FirstVisit(): ReactElement {
  const name = useAccount(account => account.user?.displayName)
  return (
    <>
      <Column gap="xs">
        <Copy kind="display">Welcome, {name}</Copy>
        <Copy color="dim">Three steps, and singers can send requests from their phones.</Copy>
      </Column>
      <SetupCard left={useStepsLeft(undefined)} />
    </>
  )
}
