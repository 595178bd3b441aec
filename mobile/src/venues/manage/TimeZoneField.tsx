import Globe from 'lucide-react-native/icons/globe'
import { memo, useState, type ReactElement } from 'react'
import { describeInstant, MINUTE, toInstant } from '@domain/time'
import type { Timezone } from '@domain/town'
import { useNow } from '@app/lib/clock'
import { usePlaceSearch, useTimezones } from '@app/map/hooks'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { SearchField } from '@app/ui/kit/SearchField'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { describeUtcOffset, findZones, withTownZones, zoneTitle } from '@app/venues/zones'

const MOST_SHOWN = 6

interface Props {
  value: string
  twelveHour: boolean
  onChange(timezone: string): void
}

export const TimeZoneField = memo(function ZoneField({
  value,
  twelveHour,
  onChange,
}: Props): ReactElement {
  const colors = useColors()
  const query = useTimezones()
  const now = toInstant(useNow(MINUTE))
  const [typed, setTyped] = useState<string | null>(null)
  const towns = usePlaceSearch(typed?.trim() ?? '')
  const current = query.data?.find(({ name }) => name === value)
  const clockOf = ({ utcOffsetMin }: Timezone): string =>
    `${describeInstant(now, utcOffsetMin, { twelveHour })} there now · ${describeUtcOffset(utcOffsetMin)}`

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
            <Text kind="strong" color={zone.name === value ? 'accentText' : 'text'}>
              {zoneTitle(zone.name)}
            </Text>
            {zone.town !== undefined && <Text kind="detail">{zone.town}</Text>}
            <Text kind="detail" color="dim">
              {clockOf(zone)}
            </Text>
          </Touchable>
        ))}
        <ErrorNotice error={towns.error} />
        {found.length === 0 && !towns.error && (
          <Text kind="detail" color="dim" role="status">
            {towns.isFetching
              ? 'Searching…'
              : 'No zone or town by that name. Try a larger town nearby.'}
          </Text>
        )}
      </Column>
    )
  }

  return (
    <Card>
      <Row>
        <Globe size={SIZE.icon} color={colors.dim} />
        <Column gap="hair" grow>
          <Text kind="strong">{zoneTitle(value)}</Text>
          <Text kind="detail" color="dim">
            {current
              ? `Time zone · ${describeInstant(now, current.utcOffsetMin, { twelveHour })} there now`
              : 'Time zone'}
          </Text>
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
})
