import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Venue } from '@domain/venue'
import { useSharedAddress } from '@app/connect/shared-address'
import { serverNow } from '@app/lib/clock'
import { useSongCount } from '@app/songbook/manage/hooks'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Fold } from '@app/ui/kit/Fold'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Column, Row } from '@app/ui/kit/Stack'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { usePreferences } from '@app/ui/preferences'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { SavedQueueSwitches } from '@app/venues/manage/QueueSwitches'
import { isNewVenue, STEP_NAMES, stepsLeft, type StepName } from './setup'

const STEPS: Record<StepName, { title: string; detail: string; action: string }> = {
  venue: {
    title: 'Your venue',
    detail: 'Its name, its place on the map and its karaoke hours.',
    action: 'Add your venue',
  },
  songs: {
    title: 'Your songbook',
    detail: 'A CSV file from your karaoke software or a spreadsheet.',
    action: 'Import your songs',
  },
  poster: {
    title: 'Your poster',
    detail: 'Singers scan its code to request. They install nothing.',
    action: 'Print your poster',
  },
  phones: {
    title: 'Connect phones',
    detail: 'Optional: scan a code with your phone, and see that singers can get in.',
    action: 'Test with your phone',
  },
}

/** In place of the poster's step, while the server has no address that a poster could show. */
const NO_POSTER_YET = {
  title: 'Your poster',
  detail:
    'It can be printed once phones can reach this server. See how, or try a request from this computer first.',
  action: 'Get your link',
}

export function useStepsLeft(venue: Venue | undefined): StepName[] {
  const postersSeen = usePreferences(preferences => preferences.postersSeen)
  const isPhonesStepOver = usePreferences(preferences => preferences.isPhonesStepOver)
  // Until the count arrives, a host who has a venue most likely has songs too.
  const songCount = useSongCount().data ?? (venue ? 1 : 0)
  return stepsLeft({ venue, songCount, postersSeen, isPhonesStepOver, now: serverNow() })
}

export function SetupCard({ left, venueId }: { left: StepName[]; venueId?: string }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const navigation = useNavigation()
  const steps = useSharedAddress()?.url === null ? { ...STEPS, poster: NO_POSTER_YET } : STEPS
  const [current] = left
  const doneCount = STEP_NAMES.length - left.length

  function start(): void {
    if (!venueId) navigation.navigate('VenueForm', { thenImport: left.includes('songs') })
    else if (current === 'songs') navigation.navigate('Import', { setupVenueId: venueId })
    else if (current === 'phones') navigation.navigate('ConnectPhones')
    else navigation.navigate('Poster', { venueId })
  }

  return (
    <Card>
      <SectionLabel>{`Setting up · ${doneCount} of ${STEP_NAMES.length} done`}</SectionLabel>
      <ProgressRail label="Setting up" done={doneCount / STEP_NAMES.length} />
      {STEP_NAMES.map((name, index) => {
        const done = !left.includes(name)
        return (
          <Row key={name}>
            <View style={[styles.mark, done && styles.done, name === current && styles.current]}>
              {done ? (
                <Check size={SIZE.smallIcon} strokeWidth={3} color={colors.success} />
              ) : (
                <Text kind="strong" color={name === current ? 'accentText' : 'dim'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Column gap="hair" grow>
              <Text kind={name === current ? 'heading' : 'strong'} color={done ? 'dim' : 'text'}>
                {done ? `${steps[name].title}: done` : steps[name].title}
              </Text>
              {(name === current || !venueId) && !done && (
                <Text kind="detail" color="dim">
                  {steps[name].detail}
                </Text>
              )}
            </Column>
          </Row>
        )
      })}
      <Button label={steps[current].action} onPress={start} />
      {current === 'songs' && (
        <Button
          label="No file? Add songs one by one"
          look="quiet"
          compact
          onPress={() => navigation.navigate('Songbook')}
        />
      )}
      {current === 'phones' && (
        <Button
          label="Skip this step"
          look="quiet"
          compact
          onPress={() => usePreferences.setState({ isPhonesStepOver: true })}
        />
      )}
    </Card>
  )
}

/** No step, since a first night runs without it: it is offered for as long as the venue is new. */
export function QueueOffer({ venue }: { venue: Venue }): ReactElement | false {
  return (
    isNewVenue(venue, serverNow()) && (
      <Fold title="Let the queue run itself" detail="Optional: fair turns, and no tap to accept">
        <SavedQueueSwitches venue={venue} />
      </Fold>
    )
  )
}

const useStyles = themed(colors => ({
  mark: {
    minWidth: SPACE.xl,
    minHeight: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  done: { backgroundColor: colors.successTint },
  current: { backgroundColor: colors.accentTint },
}))
