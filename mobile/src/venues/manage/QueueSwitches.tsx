import type { ReactElement } from 'react'
import type { Venue } from '@domain/venue'
import type { VenueSettings } from '@domain/venue-settings'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { useChangeVenue } from './hooks'

const SWITCHES = [
  {
    name: 'rotation',
    label: 'Keep the rotation fair',
    detail: 'Singers take turns, so a newcomer goes ahead of anyone’s second song.',
  },
  {
    name: 'autoAccept',
    label: 'Accept by itself',
    detail:
      'A name with one of your hidden words, or a song that you rejected, still waits for you. Other names reach the TV unseen.',
  },
  {
    name: 'showQueue',
    label: 'Show singers the queue',
    detail: 'Anyone who opens this venue sees the names and songs, but no notes.',
  },
] as const

type Switches = Pick<VenueSettings, (typeof SWITCHES)[number]['name']>

interface Props {
  settings: Switches
  onChange(changed: Partial<Switches>): void
  disabled?: boolean
  /** Each switch is saved as it is flipped, so none can be while offline. */
  writes?: boolean
}

export function QueueSwitches({ settings, onChange, ...row }: Props): ReactElement {
  return (
    <>
      {SWITCHES.map(({ name, ...words }) => (
        <SwitchRow
          key={name}
          {...words}
          {...row}
          on={settings[name]}
          onChange={on => onChange({ [name]: on })}
        />
      ))}
    </>
  )
}

/** The switches outside a form. */
export function SavedQueueSwitches({
  venue,
  disabled,
}: {
  venue: Venue
  disabled?: boolean
}): ReactElement {
  const changing = useChangeVenue(venue.id)
  return (
    <>
      <QueueSwitches
        settings={{ ...venue, ...(changing.isPending && changing.variables) }}
        onChange={changed => changing.mutate(changed)}
        disabled={disabled}
        writes
      />
      <ErrorNotice error={changing.error} />
    </>
  )
}
