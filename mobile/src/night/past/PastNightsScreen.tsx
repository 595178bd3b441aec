import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import History from 'lucide-react-native/icons/history'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Button } from '@app/ui/kit/Button'
import { TouchableCard } from '@app/ui/kit/Card'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { useVenue } from '@app/venues/hooks'
import { usePastNights } from './hooks'
import { describePastDate, describeSpan, describeTurnout } from './wording'

export default function PastNightsScreen({ route }: ScreenProps<'PastNights'>): ReactElement {
  const { venueId } = route.params
  return (
    <Screen title="Past nights" subtitle={useVenue(venueId).data?.name}>
      <Page key={venueId} venueId={venueId} from={0} />
    </Screen>
  )
}

/** A page of nights, and under it the next once that is asked for. */
function Page({ venueId, from }: { venueId: string; from: number }): ReactNode {
  const navigation = useNavigation()
  const colors = useColors()
  const venue = useVenue(venueId).data
  const [showsNext, setShowsNext] = useState(false)
  return (
    <Loaded query={usePastNights(venueId, from)}>
      {({ items, next }) => (
        <>
          {items.length === 0 && from === 0 && (
            <EmptyState
              icon={History}
              title="No past nights yet"
              message="Once a night has closed, you can see here who sang what."
            />
          )}
          {items.map(night => (
            <TouchableCard
              key={night.id}
              onPress={() => navigation.navigate('PastNight', { venueId, sessionId: night.id })}
            >
              <Row>
                <Column gap="hair" grow>
                  <Text kind="heading">{describePastDate(night.date)}</Text>
                  <Text kind="detail">{describeTurnout(night)}</Text>
                  <Text kind="detail" color="dim">
                    {describeSpan(night, venue)}
                  </Text>
                </Column>
                <ChevronRight size={SIZE.icon} color={colors.dim} />
              </Row>
            </TouchableCard>
          ))}
          {next !== undefined &&
            (showsNext ? (
              <Page venueId={venueId} from={Number(next)} />
            ) : (
              <Button
                label="Show earlier nights"
                look="secondary"
                onPress={() => setShowsNext(true)}
              />
            ))}
        </>
      )}
    </Loaded>
  )
}
