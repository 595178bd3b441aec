import { useNavigation } from '@react-navigation/native'
import Store from 'lucide-react-native/icons/store'
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react'
import { venueSchema } from '@domain/schemas/venue'
import { obstacleOf } from '@domain/subscription'
import { MAX_VENUE_NAME_LENGTH, type Venue, type VenueInput } from '@domain/venue'
import type { Write } from '@app/api/write'
import { PinPicker } from '@app/map/PinPicker'
import { useSubscription } from '@app/plans/hooks'
import { whyNoRoom } from '@app/plans/wording'
import { Button } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { confirm } from '@app/ui/kit/Dialog'
import { Field } from '@app/ui/kit/Field'
import { useForm } from '@app/ui/kit/forms'
import { useLeaveGuard } from '@app/ui/kit/leave-guard'
import { useNextField } from '@app/ui/kit/next-field'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, MainAction, Panes } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { toast } from '@app/ui/kit/Toast'
import { pickHostVenue } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { useMyVenues } from '@app/venues/hooks'
import { describeVisibility } from '@app/venues/visibility'
import { hoursProblems, withSavedDays } from '@app/venues/week'
import { BLANK_DRAFT, draftOf, whatToFix, withPin } from './draft'
import { useAddVenue, useChangeVenue } from './hooks'
import { MoreOptions } from './MoreOptions'
import { Schedule } from './Schedule'
import { TimeZoneField } from './TimeZoneField'

export default function VenueFormScreen({ route }: ScreenProps<'VenueForm'>): ReactElement {
  const venueId = route.params?.venueId
  return venueId ? (
    <EditVenue key={venueId} venueId={venueId} />
  ) : (
    <AddVenue thenImport={route.params?.thenImport} />
  )
}

function AddVenue({ thenImport }: Pick<FormProps, 'thenImport'>): ReactElement {
  const add = useAddVenue()
  return <VenueForm save={add} thenImport={thenImport} onSave={input => add.mutate(input)} />
}

function EditVenue({ venueId }: { venueId: string }): ReactElement {
  const venues = useMyVenues()
  const change = useChangeVenue(venueId)
  const venue = venues.data?.find(({ id }) => id === venueId)
  if (venue)
    return <VenueForm venue={venue} save={change} onSave={(_, changes) => change.mutate(changes)} />
  return (
    <Screen title="Edit venue">
      <Loaded query={venues.isFetching ? { ...venues, data: undefined } : venues}>
        {() => (
          <EmptyState
            icon={Store}
            title="No such venue"
            message="It may have been deleted. Pick one under Venues, in the menu."
          />
        )}
      </Loaded>
    </Screen>
  )
}

/** On a phone, Save is in reach before the hours have scrolled into view. */
const NO_HOURS = {
  title: 'No karaoke hours yet',
  message:
    'With weekly hours, singers see when to come and requests open by themselves. They are further down this form. For a party, save without them and add its night under Coming nights.',
  confirmLabel: 'Save without hours',
  cancelLabel: 'Keep editing',
}

interface FormProps {
  /** As it is saved now. With none, the form adds one. */
  venue?: Venue
  /** A new host goes straight on to their songbook. */
  thenImport?: boolean
  save: Pick<
    Write<Partial<VenueInput>, Venue>,
    'data' | 'variables' | 'error' | 'isPending' | 'isSuccess'
  >
  onSave(input: VenueInput, changes: Partial<VenueInput>): void
}

export function VenueForm({ venue, thenImport, save, onSave }: FormProps): ReactElement {
  const saved = useMemo(() => (venue ? draftOf(venue) : BLANK_DRAFT), [venue])
  const [hoursAtEdit, setHoursAtEdit] = useState(saved.hours)
  const [beforeAddress, address] = useNextField()
  const [beforeTown, { ref: townRef }] = useNextField()
  const form = useForm({
    initialValues: saved,
    schema: venueSchema,
    onSubmit: async (input, changes) => {
      const week = withSavedDays(input.hours, hoursAtEdit, saved.hours)
      if (hoursProblems(week, input.requestOpenOffsetMin).some(Boolean)) return
      if (!venue && week.length === 0 && !(await confirm(NO_HOURS))) return
      onSave(input, { ...changes, ...(changes.hours && { hours: week }) })
    },
  })
  const { lat, lng, timezone, requestOpenOffsetMin, active, listed, twelveHour } = form.values
  const hours = withSavedDays(form.values.hours, hoursAtEdit, saved.hours)
  // These stay the same, so that typing a name draws neither the map nor the week again.
  const { setValues } = form
  const change = useCallback(
    (changed: Partial<typeof BLANK_DRAFT>) => {
      if (changed.hours) setHoursAtEdit(saved.hours)
      void setValues(values => ({ ...values, ...changed }))
    },
    [setValues, saved.hours],
  )
  const changeZone = useCallback((zone: string) => change({ timezone: zone }), [change])
  const pinPicker = useMemo(
    () => (
      <PinPicker
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        searchRef={townRef}
        onChange={pin => void setValues(values => withPin(values, pin))}
      />
    ),
    [lat, lng, townRef, setValues],
  )

  useLeaveGuard(form.dirty && !save.isSuccess)
  useLeaveOnceSaved(save.data, {
    wantedActive: save.variables?.active,
    isNew: venue === undefined,
    thenImport,
  })

  const others = useMyVenues().data?.filter(({ id }) => id !== venue?.id) ?? []
  const subscription = useSubscription().data
  const noRoom = whyNoRoom(others, subscription)
  const keptOff = active && !venue?.active && noRoom !== null && !save.isPending && !save.isSuccess
  const visibility = describeVisibility({
    hiddenBy: obstacleOf(active && !keptOff, subscription?.state),
    session: venue?.session ?? null,
    listed,
    twelveHour,
  })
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
          autoFocus={!venue}
          {...form.field('name')}
          {...beforeAddress}
        />
        <Field
          label="Address"
          placeholder="Street and town"
          autoCapitalize="words"
          {...form.field('addressText')}
          {...address}
          {...(lat === undefined && beforeTown)}
        />
      </Column>
      <Section title="On the map">
        {form.errorOf('lat') !== undefined && (
          <Notice tone="danger" message="Place the pin, so that singers can find the venue." />
        )}
        {pinPicker}
        {timezone !== '' && (
          <TimeZoneField value={timezone} twelveHour={twelveHour} onChange={changeZone} />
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
        twelveHour={twelveHour}
        venue={venue}
        hoursError={hoursError}
        onChange={change}
      />
      <Card>
        <SwitchRow
          label="Active"
          detail={visibility}
          on={active}
          onChange={on => change({ active: on })}
        />
        {keptOff && <Notice tone="accent" title="It will be saved switched off" message={noRoom} />}
      </Card>
      <MoreOptions
        settings={form.values}
        houseRulesError={form.errorOf('houseRules')}
        onChange={change}
      />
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
          <Button label="Save venue" writes saves busy={save.isPending} onPress={form.submit} />
        </MainAction>
      }
    >
      <Panes first={place} second={times} />
    </Screen>
  )
}

/** An effect, so that it runs after the leave guard has let go. */
function useLeaveOnceSaved(
  saved: Venue | undefined,
  { wantedActive = false, isNew = false, thenImport = false },
): void {
  const navigation = useNavigation<ScreenProps<'VenueForm'>['navigation']>()
  useEffect(() => {
    if (!saved) return
    const keptOff = wantedActive && !saved.active
    if (isNew && saved.active) pickHostVenue(saved.id)
    toast(keptOff ? 'Saved, but switched off' : 'Venue saved')
    // The list says why a venue is off.
    if (keptOff || !navigation.canGoBack()) navigation.popTo('Venues')
    else if (thenImport) navigation.replace('Import', { setupVenueId: saved.id })
    else navigation.goBack()
  }, [saved, wantedActive, isNew, thenImport, navigation])
}
