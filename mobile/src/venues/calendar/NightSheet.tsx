import { useEffect, useState, type ReactElement } from 'react'
import { hasUsualNight, nightsOn } from '@domain/nights'
import { calendarDate, describeDate, MINUTE, weekdayOf } from '@domain/time'
import type { Night, Venue } from '@domain/venue'
import { isSame } from '@app/lib/changes'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { Section } from '@app/ui/kit/Card'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Segments } from '@app/ui/kit/Segments'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { OffsetStepper, OvernightPill, PickerField, TimeFields } from '@app/venues/TimeFields'
import { describeOffset } from '@app/venues/week'
import { useClearDate, useSetNight } from './hooks'
import { dateProblem, draftOfNight, draftProblem, planSave, type NightDraft } from './night-draft'

export interface Editing {
  venueId: string
  /** The one to change. Without it, a night is added. */
  night?: Night
}

interface Props extends Editing {
  /** Those that a new night can be at. */
  venues: Venue[]
  onClose(): void
}

/** Adds a night on one date, or changes the hours or the request-open time of one. */
export function NightSheet({ venues, night, onClose, ...props }: Props): ReactElement | null {
  const [venueId, setVenueId] = useState(props.venueId)
  const venue = venues.find(({ id }) => id === venueId)
  useEffect(() => {
    if (!venue) onClose()
  }, [venue, onClose])
  if (!venue) return null
  return (
    <NightForm venue={venue} night={night} onClose={onClose}>
      {!night && venues.length > 1 && (
        <Segments
          label="Venue"
          options={venues.map(({ id, name }) => ({ value: id, label: name }))}
          value={venueId}
          stacked
          onChange={setVenueId}
        />
      )}
    </NightForm>
  )
}

interface FormProps extends Pick<Props, 'night' | 'onClose'> {
  venue: Venue
  children: ReactElement | false
}

function NightForm({ venue, night, onClose, children }: FormProps): ReactElement {
  const today = calendarDate(useNow(MINUTE), venue.utcOffsetMin)
  const [first] = useState(() => draftOfNight(venue, night, today))
  const [draft, setDraft] = useState(first)
  const save = useSetNight(venue.id, draft.date)
  const change = (changed: Partial<NightDraft>): void => {
    if (save.isError) save.reset()
    setDraft(before => ({ ...before, ...changed }))
  }

  const badDate = night ? null : dateProblem(draft.date, today)
  const badTimes = draftProblem(draft, venue)
  const plan = badDate || badTimes ? null : planSave(draft, venue, night)
  const offsetMin = draft.requestOpenOffsetMin ?? venue.requestOpenOffsetMin
  const finish = (message: string) => (): void => {
    toast(message)
    onClose()
  }

  return (
    <Sheet
      title={night ? `Change ${describeDate(night.date, today)}` : 'Add a night'}
      subtitle={children ? undefined : venue.name}
      unsaved={!isSame(first, draft)}
      onClose={onClose}
    >
      {children}
      <Column gap="sm">
        {!night && (
          <PickerField
            mode="date"
            caption="Date"
            label="Date"
            value={draft.date}
            invalid={badDate !== null}
            twelveHour={venue.twelveHour}
            onChange={date => change({ date })}
          />
        )}
        <Problem message={badDate} />
        <Row>
          <TimeFields
            name="Night"
            times={draft}
            invalid={badTimes !== null}
            twelveHour={venue.twelveHour}
            onChange={change}
          />
        </Row>
        <Problem message={badTimes} />
        {plan && (
          <Row>
            <OvernightPill slot={{ ...draft, weekday: weekdayOf(draft.date) }} />
          </Row>
        )}
      </Column>
      <Section title="When requests open">
        <OffsetStepper
          offsetMin={offsetMin}
          onChange={minutes => change({ requestOpenOffsetMin: minutes })}
        />
        <Text kind="strong" color="accentText" centered aria-live="polite">
          {describeOffset(offsetMin, [draft], venue)}
        </Text>
      </Section>
      {plan?.warning && !save.isPending && <Notice tone="accent" message={plan.warning} />}
      <Submit
        label="Save night"
        write={save}
        disabled={!plan}
        onPress={() => plan && save.mutate(plan.input, { onSuccess: finish('Night saved') })}
      />
      {night?.dated && <ClearButton venue={venue} date={night.date} onDone={finish} />}
    </Sheet>
  )
}

function Problem({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : (
    <Text kind="detail" color="danger" role="alert">
      {message}
    </Text>
  )
}

const CLEARING = {
  changed: { label: 'Back to the usual hours', done: 'Back to the usual hours' },
  added: { label: 'Remove this night', done: 'Night removed' },
  several: { label: 'Remove this date’s nights', done: 'Nights removed' },
}

interface ClearProps {
  venue: Venue
  date: string
  onDone(message: string): () => void
}

function ClearButton({ venue, date, onDone }: ClearProps): ReactElement {
  const clear = useClearDate(venue.id, date)
  const added = nightsOn(venue, date).length > 1 ? CLEARING.several : CLEARING.added
  const { label, done } = hasUsualNight(venue, date) ? CLEARING.changed : added
  return (
    <>
      <ErrorNotice error={clear.error} />
      <Button
        label={label}
        look="danger"
        compact
        writes
        busy={clear.isPending}
        onPress={() => clear.mutate(undefined, { onSuccess: onDone(done) })}
      />
    </>
  )
}
