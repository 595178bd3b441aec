import Check from 'lucide-react-native/icons/check'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { useState, type ReactElement, type ReactNode } from 'react'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { pickHostVenue } from '@app/ui/preferences'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { statusForHost } from '@app/venues/visibility'
import { isOn } from './shown-venue'

export function VenuePicker({ venues, picked }: { venues: Venue[]; picked: Venue }): ReactElement {
  const colors = useColors()
  const now = useNow(MINUTE)
  const [choosing, setChoosing] = useState(false)
  if (venues.length === 1) return <VenueLine venue={picked} detail={picked.addressText} />
  const alsoOn = venues.filter(venue => venue.id !== picked.id && isOn(venue))
  return (
    <>
      <Touchable aria-label={`${picked.name}. Change venue`} onPress={() => setChoosing(true)}>
        <VenueLine venue={picked} detail="Change venue">
          <ChevronsUpDown size={SIZE.icon} color={colors.accentText} />
        </VenueLine>
      </Touchable>
      {alsoOn.length > 0 && (
        <Button
          label={
            alsoOn.length === 1
              ? `On now: ${alsoOn[0].name}`
              : `${alsoOn.length} other venues are on now`
          }
          look="secondary"
          compact
          onPress={() => (alsoOn.length === 1 ? pickHostVenue(alsoOn[0].id) : setChoosing(true))}
        />
      )}
      {choosing && (
        <Sheet title="Your venues" onClose={() => setChoosing(false)}>
          <Column role="radiogroup" aria-label="Your venues">
            {venues.map(venue => (
              <Touchable
                key={venue.id}
                role="radio"
                aria-checked={venue.id === picked.id}
                onPress={() => {
                  setChoosing(false)
                  pickHostVenue(venue.id)
                }}
              >
                <VenueLine venue={venue} detail={statusForHost(venue, now)}>
                  {venue.id === picked.id && <Check size={SIZE.icon} color={colors.accentText} />}
                </VenueLine>
              </Touchable>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  )
}

interface LineProps {
  venue: Venue
  detail: string
  children?: ReactNode
}

function VenueLine({ venue, detail, children }: LineProps): ReactElement {
  return (
    <Row>
      <Artwork seed={venue.name} />
      <Column gap="hair" grow>
        <Text kind="heading" numberOfLines={2}>
          {venue.name}
        </Text>
        {detail !== '' && (
          <Text kind="detail" color="dim" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  )
}
