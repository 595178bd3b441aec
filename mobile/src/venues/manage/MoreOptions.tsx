import type { ReactElement } from 'react'
import {
  MAX_HOUSE_RULES_LENGTH,
  MAX_HOUSE_RULES_LINES,
  type VenueSettings,
} from '@domain/venue-settings'
import { Field } from '@app/ui/kit/Field'
import { Fold } from '@app/ui/kit/Fold'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { QueueSwitches } from './QueueSwitches'
import { HiddenSongsLink } from './HiddenSongsLink'

interface Props {
  settings: VenueSettings
  houseRulesError: string | undefined
  onChange(changed: Partial<VenueSettings>): void
}

/** Folded away, since a first night needs none of it. */
export function MoreOptions({ settings, houseRulesError, onChange }: Props): ReactElement {
  return (
    <Fold
      title="More options"
      detail="Unlisted, am and pm, house rules, and how nights run"
      heldOpen={houseRulesError !== undefined}
    >
      <QueueSwitches settings={settings} onChange={onChange} />
      <SwitchRow
        label="Unlisted"
        detail="For a private party. It is on no map, and works for whoever has its link or code."
        on={!settings.listed}
        onChange={unlisted => onChange({ listed: !unlisted })}
      />
      <SwitchRow
        label="Times with am and pm"
        detail="You and your singers read 8:30 pm in place of 20:30."
        on={settings.twelveHour}
        onChange={twelveHour => onChange({ twelveHour })}
      />
      <Field
        label="House rules"
        placeholder="Two-for-one until ten"
        hint={`Up to ${MAX_HOUSE_RULES_LINES} lines of rules or specials. Singers see them as they join, and on the TV.`}
        multiline
        numberOfLines={7}
        textAlignVertical="top"
        counted
        maxLength={MAX_HOUSE_RULES_LENGTH}
        value={settings.houseRules}
        error={houseRulesError}
        onChangeText={houseRules => onChange({ houseRules })}
      />
      <HiddenSongsLink />
    </Fold>
  )
}
