import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useMemo, type ReactElement } from 'react'
import { venueSchema } from '@domain/schemas/venue'
import { MAX_VENUE_NAME_LENGTH, type Venue } from '@domain/venue'
import { useSaveVenue } from '../../../api/hooks/manage-venues'
import { useSubscription } from '../../../api/hooks/subscription'
import { useMyVenues } from '../../../api/hooks/venues'
import { usePreferences } from '../../../state/preferences'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { confirm } from '../../kit/Dialog'
import { Field } from '../../kit/Field'
import { useForm } from '../../kit/forms'
import { useLeaveGuard } from '../../kit/leave-guard'
import { ErrorNotice, Notice } from '../../kit/Notice'
import { MainAction, Panes } from '../../kit/Panes'
import { Screen } from '../../kit/Screen'
import { Section } from '../../kit/Section'
import { Column } from '../../kit/Stack'
import { SwitchRow } from '../../kit/SwitchRow'
import { toast } from '../../kit/Toast'
import { PinPicker } from '../../map/PinPicker'
import type { ScreenProps } from '../../shell/routes'
import { whyNoRoom } from './allowance'
import { BLANK_DRAFT, draftOf, whatToFix, withPin } from './draft'
import { Schedule } from './Schedule'
import { TimeZoneField } from './TimeZoneField'
import { hoursProblems } from './week'

/** On a phone, Save is in reach before the hours have scrolled into view. */
const NO_HOURS = {
  title: 'No karaoke hours yet',
  message:
    'With weekly hours, singers see when to come and requests open by themselves. They are further down this form.',
  confirmLabel: 'Save without hours',
  cancelLabel: 'Keep editing',
}

/** With no venue, it adds one. */
export function VenueForm({ venue }: { venue?: Venue }): ReactElement {
  const save = useSaveVenue(venue?.id)
  const form = useForm({
    initialValues: venue ? draftOf(venue) : BLANK_DRAFT,
    schema: venueSchema,
    onSubmit: async input => {
      if (hoursProblems(input.hours, input.requestOpenOffsetMin).some(Boolean)) return
      if (venue || input.hours.length > 0 || (await confirm(NO_HOURS))) save.mutate(input)
    },
  })
  const { lat, lng, timezone, hours, requestOpenOffsetMin, active } = form.values
  // These stay the same, so that typing a name draws neither the map nor the week again.
  const { setValues } = form
  const change = useCallback(
    (changed: Partial<typeof BLANK_DRAFT>) => void setValues(values => ({ ...values, ...changed })),
    [setValues],
  )
  const pinPicker = useMemo(
    () => (
      <PinPicker
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        onChange={pin => void setValues(values => withPin(values, pin))}
      />
    ),
    [lat, lng, setValues],
  )

  useLeaveGuard(form.dirty && !save.isSuccess)
  useLeaveOnceSaved(save.data, save.variables?.active, venue === undefined)

  const others = useMyVenues().data?.filter(({ id }) => id !== venue?.id) ?? []
  const noRoom = whyNoRoom(others, useSubscription().data)
  const hoursError = hoursProblems(hours, requestOpenOffsetMin).find(Boolean) ?? form.errors.hours
  const toFix = form.submitCount > 0 && whatToFix({ ...form.errors, hours: hoursError })

  const place = (
    <>
      <Column>
        <Field
          label="Name"
          placeholder="As on the sign outside"
          autoCapitalize="words"
          maxLength={MAX_VENUE_NAME_LENGTH}
          {...form.field('name')}
        />
        <Field
          label="Address"
          placeholder="Street and town"
          autoCapitalize="words"
          {...form.field('addressText')}
        />
      </Column>
      <Section title="On the map">
        {form.errorOf('lat') !== undefined && (
          <Notice tone="danger" message="Place the pin, so that singers can find the venue." />
        )}
        {pinPicker}
        {timezone !== '' && (
          <TimeZoneField value={timezone} onChange={zone => change({ timezone: zone })} />
        )}
      </Section>
    </>
  )
  const times = (
    <>
      <Schedule
        hours={hours}
        offsetMin={requestOpenOffsetMin}
        timezone={timezone}
        skippedDates={venue?.skippedDates}
        hoursError={hoursError}
        onChange={change}
      />
      <Card>
        <SwitchRow
          label="Active"
          detail="Shown on the map, and able to take requests."
          on={active}
          onChange={on => change({ active: on })}
        />
        {active && !venue?.active && noRoom && !save.isSuccess && (
          <Notice tone="accent" title="It will be saved switched off" message={noRoom} />
        )}
      </Card>
    </>
  )

  return (
    <Screen
      title={venue ? 'Edit venue' : 'Add venue'}
      subtitle={venue?.name}
      wide
      footer={
        <MainAction>
          {toFix ? <Notice tone="danger" message={toFix} /> : <ErrorNotice error={save.error} />}
          <Button label="Save venue" writes busy={save.isPending} onPress={form.submit} />
        </MainAction>
      }
    >
      <Panes first={place} second={times} />
    </Screen>
  )
}

/** An effect, so that it runs after the leave guard has let go. */
function useLeaveOnceSaved(saved: Venue | undefined, wantedActive = false, isNew: boolean): void {
  const navigation = useNavigation<ScreenProps<'VenueForm'>['navigation']>()
  useEffect(() => {
    if (!saved) return
    const keptOff = wantedActive && !saved.active
    if (isNew && saved.active) usePreferences.setState({ hostVenueId: saved.id })
    toast(keptOff ? 'Saved, but switched off' : 'Venue saved')
    // The list says why a venue is off.
    if (keptOff || !navigation.canGoBack()) navigation.popTo('Venues')
    else navigation.goBack()
  }, [saved, wantedActive, isNew, navigation])
}
