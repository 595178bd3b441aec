import Check from 'lucide-react-native/icons/check'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { useState, type ReactElement, type ReactNode } from 'react'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { useNow } from '../../../state/clock'
import { usePreferences } from '../../../state/preferences'
import { Artwork } from '../../kit/Artwork'
import { Copy } from '../../kit/Copy'
import { Sheet } from '../../kit/Sheet'
import { Column, Row } from '../../kit/Stack'
import { Touchable } from '../../kit/Touchable'
import { useColors } from '../../theme'
import { SIZE } from '../../tokens'
import { statusForHost } from '../venue/visibility'

export function VenuePicker({ venues, picked }: { venues: Venue[]; picked: Venue }): ReactElement {
  const colors = useColors()
  const now = useNow(MINUTE)
  const [choosing, setChoosing] = useState(false)
  if (venues.length === 1) return <VenueLine venue={picked} detail={picked.addressText} />
  return (
    <>
      <Touchable aria-label={`${picked.name}. Change venue`} onPress={() => setChoosing(true)}>
        <VenueLine venue={picked} detail="Change venue">
          <ChevronsUpDown size={SIZE.icon} color={colors.accentText} />
        </VenueLine>
      </Touchable>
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
                  usePreferences.setState({ hostVenueId: venue.id })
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
        <Copy kind="heading" numberOfLines={2}>
          {venue.name}
        </Copy>
        {detail !== '' && (
          <Copy kind="detail" color="dim" numberOfLines={1}>
            {detail}
          </Copy>
        )}
      </Column>
      {children}
    </Row>
  )
}
