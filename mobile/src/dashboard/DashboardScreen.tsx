import type { ReactElement } from 'react'
import { useAccount } from '@app/api/current-account'
import { usePreload } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { usePreferences } from '@app/ui/preferences'
import { useMyVenues } from '@app/venues/hooks'
import { SetupCard, useStepsLeft } from './SetupCard'
import { VenueDashboard } from './VenueDashboard'
import { VenuePicker } from './VenuePicker'

const NEEDED_NEXT = ['Queue'] as const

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
        <Text kind="display">Welcome, {name}</Text>
        <Text color="dim">Three steps, and singers can send requests from their phones.</Text>
      </Column>
      <SetupCard left={useStepsLeft(undefined)} />
    </>
  )
}
