import { useNavigation } from '@react-navigation/native'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Printer from 'lucide-react-native/icons/printer'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { describeSlot, inWeekOrder } from '@domain/slots'
import type { Venue } from '@domain/venue'
import { useChangeVenue, useDeleteVenue } from '../../../api/hooks/manage-venues'
import { usePreferences } from '../../../state/preferences'
import { ActionTile } from '../../kit/ActionTile'
import { Artwork } from '../../kit/Artwork'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { confirm } from '../../kit/Dialog'
import { ErrorNotice, Notice } from '../../kit/Notice'
import { Sheet } from '../../kit/Sheet'
import { Column, Row } from '../../kit/Stack'
import { SwitchRow } from '../../kit/SwitchRow'
import { Touchable } from '../../kit/Touchable'
import type { ScreenProps } from '../../shell/routes'
import { useColors } from '../../theme'
import { SIZE } from '../../tokens'
import { ComingNights } from './ComingNights'
import { describeVisibility } from './visibility'

interface Props {
  venue: Venue
  /** Why no further venue can be switched on, or null. */
  noRoom: string | null
}

export function VenueCard({ venue, noRoom }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'Venues'>['navigation']>()
  const colors = useColors()
  const switchVenue = useChangeVenue(venue.id)
  const remove = useDeleteVenue(venue.id)
  const [showsNights, setShowsNights] = useState(false)
  const params = { venueId: venue.id }
  const keptOff = !venue.active && noRoom !== null

  async function explainOpenSession(): Promise<void> {
    const toDashboard = await confirm({
      title: 'Requests are open',
      message: `${venue.name} cannot be deleted while singers can be waiting. Close requests first.`,
      confirmLabel: 'Go to Dashboard',
    })
    if (!toDashboard) return
    usePreferences.setState({ hostVenueId: venue.id })
    navigation.popTo('Dashboard')
  }

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: `Delete ${venue.name}?`,
      message:
        'Its hours and past nights go for good, and its posters stop working. Your songbook stays.',
      confirmLabel: 'Delete venue',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (sure) remove.mutate()
  }

  return (
    <Card role="group" aria-label={venue.name}>
      <Touchable onPress={() => navigation.navigate('VenueDetail', params)}>
        <Row>
          <Artwork seed={venue.name} />
          <Column gap="hair" grow>
            <Copy kind="heading">{venue.name}</Copy>
            <Copy kind="detail" color="dim" numberOfLines={2}>
              {venue.addressText || 'No address'}
            </Copy>
          </Column>
          <ChevronRight size={SIZE.icon} color={colors.dim} />
        </Row>
      </Touchable>
      <Copy kind="detail" numberOfLines={7}>
        {inWeekOrder(venue.hours).map(describeSlot).join('\n') || 'No weekly hours'}
      </Copy>
      <SwitchRow
        label="Active"
        detail={describeVisibility(venue)}
        on={venue.active}
        writes
        disabled={keptOff || switchVenue.isPending}
        onChange={active => switchVenue.mutate({ active })}
      />
      {keptOff && (
        <Notice tone="accent" title="Switched off" message={noRoom}>
          <Button
            label="See plans"
            look="secondary"
            compact
            onPress={() => navigation.navigate('Subscription')}
          />
        </Notice>
      )}
      <ErrorNotice error={remove.error ?? switchVenue.error} />
      <Row gap="sm" wrap>
        <ActionTile
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate('VenueForm', params)}
        />
        <ActionTile label="Nights" icon={CalendarOff} onPress={() => setShowsNights(true)} />
        <ActionTile
          label="Poster"
          icon={Printer}
          onPress={() => navigation.navigate('Poster', params)}
        />
        <ActionTile
          label="Delete"
          icon={Trash}
          ink="danger"
          writes
          disabled={remove.isPending}
          onPress={venue.session?.state === 'open' ? explainOpenSession : askToDelete}
        />
      </Row>
      {showsNights && (
        <Sheet title="Coming nights" subtitle={venue.name} onClose={() => setShowsNights(false)}>
          <ComingNights venue={venue} />
        </Sheet>
      )}
    </Card>
  )
}
