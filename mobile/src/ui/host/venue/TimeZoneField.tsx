import Globe from 'lucide-react-native/icons/globe'
import { useState, type ReactElement } from 'react'
import type { Timezone } from '@domain/town'
import { clockTime, MINUTE, toInstant } from '@domain/time'
import { usePlaceSearch, useTimezones } from '../../../api/hooks/places'
import { useNow } from '../../../state/clock'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { ErrorNotice } from '../../kit/Notice'
import { SearchField } from '../../kit/SearchField'
import { Sheet } from '../../kit/Sheet'
import { Column, Row } from '../../kit/Stack'
import { Loaded } from '../../kit/States'
import { Touchable } from '../../kit/Touchable'
import { useColors } from '../../theme'
import { SIZE } from '../../tokens'
import { describeUtcOffset, findZones, withTownZones, zoneTitle } from './zones'

const MOST_SHOWN = 6

interface Props {
  value: string
  onChange(timezone: string): void
}

export function TimeZoneField({ value, onChange }: Props): ReactElement {
  const colors = useColors()
  const query = useTimezones()
  const now = toInstant(useNow(MINUTE))
  const [typed, setTyped] = useState<string | null>(null)
  const towns = usePlaceSearch(typed?.trim() ?? '')
  const current = query.data?.find(({ name }) => name === value)
  const clockOf = ({ utcOffsetMin }: Timezone): string =>
    `${clockTime(now, utcOffsetMin)} there now · ${describeUtcOffset(utcOffsetMin)}`

  function choices(zones: Timezone[]): ReactElement {
    const named = findZones(zones, typed ?? '', value)
    const found = withTownZones(named, towns.data ?? [], zones).slice(0, MOST_SHOWN)
    return (
      <Column gap="sm">
        {found.map(zone => (
          <Touchable
            key={zone.name}
            onPress={() => {
              onChange(zone.name)
              setTyped(null)
            }}
          >
            <Copy kind="strong" color={zone.name === value ? 'accentText' : 'text'}>
              {zoneTitle(zone.name)}
            </Copy>
            {zone.town !== undefined && <Copy kind="detail">{zone.town}</Copy>}
            <Copy kind="detail" color="dim">
              {clockOf(zone)}
            </Copy>
          </Touchable>
        ))}
        <ErrorNotice error={towns.error} />
        {found.length === 0 && !towns.error && (
          <Copy kind="detail" color="dim" role="status">
            {towns.isFetching
              ? 'Searching…'
              : 'No zone or town by that name. Try a larger town nearby.'}
          </Copy>
        )}
      </Column>
    )
  }

  return (
    <Card>
      <Row>
        <Globe size={SIZE.icon} color={colors.dim} />
        <Column gap="hair" grow>
          <Copy kind="strong">{zoneTitle(value)}</Copy>
          <Copy kind="detail" color="dim">
            Time zone{current && ` · ${clockTime(now, current.utcOffsetMin)} there now`}
          </Copy>
        </Column>
        <Button
          label="Change"
          aria-label="Change time zone"
          look="quiet"
          compact
          onPress={() => setTyped('')}
        />
      </Row>
      {typed !== null && (
        <Sheet
          title="Time zone"
          subtitle="The hours follow its clocks"
          onClose={() => setTyped(null)}
        >
          <SearchField label="Search time zones" value={typed} onChangeText={setTyped} />
          <Loaded query={query}>{choices}</Loaded>
        </Sheet>
      )}
    </Card>
  )
}
