import { NavigationRouteContext } from '@react-navigation/native'
import { useContext } from 'react'
import { useAccount } from '@app/api/current-account'

/** The id of the venue that this screen is about, if it has one. */
export const useScreenVenueId = (): string | undefined =>
  (useContext(NavigationRouteContext)?.params as { venueId?: string } | undefined)?.venueId

/** That id where the user is only a helper, and so has none of the host's other screens. */
export function useHelpedVenueId(): string | undefined {
  const venueId = useScreenVenueId()
  return useAccount(account => account.user?.helpsAt?.find(id => id === venueId))
}
