import type { ReactElement } from 'react'
import {
  MAX_HOUSE_RULES_LENGTH,
  MAX_HOUSE_RULES_LINES,
  type VenueSettings,
} from '@domain/venue-settings'
import { Field } from '@app/ui/kit/Field'
import { Fold } from '@app/ui/kit/Fold'
import { QueueSwitches } from './QueueSwitches'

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
      detail="House rules, and how nights run here"
      heldOpen={houseRulesError !== undefined}
    >
      <QueueSwitches settings={settings} onChange={onChange} />
      <Field
        label="House rules"
        placeholder="Two-for-one until ten"
        hint={`Up to ${MAX_HOUSE_RULES_LINES} lines of rules or specials. Singers see them as they join, and on the TV.`}
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        counted
        maxLength={MAX_HOUSE_RULES_LENGTH}
        value={settings.houseRules}
        error={houseRulesError}
        onChangeText={houseRules => onChange({ houseRules })}
      />
    </Fold>
  )
}
