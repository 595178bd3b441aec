import timezoneAt from '@photostructure/tz-lookup'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { formatCoordinates, readCoordinates, roundCoordinates } from '@domain/map/coordinates'
import type { Coordinates } from '@domain/venue'
import type { MapMarker } from '@app/platform/map-types'
import { Button } from '@app/ui/kit/Button'
import type { InputProps } from '@app/ui/kit/Field'
import { Notice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { MapFrame } from './MapFrame'
import { pinLook } from './markers'
import { locate } from './position'
import { Suggestion, TownSearch } from './TownSearch'
import { useCamera } from './use-camera'

const MAP_HEIGHT = 260
const RADIUS_KM = 3
/** About a metre. */
const DECIMALS = 5

const FAILURES = {
  denied: 'Location is switched off for this app. Search for the town, or paste coordinates.',
  unavailable: 'Your position could not be found. Search for the town, or paste coordinates.',
  insecure:
    'Browsers give no position to an address without HTTPS. Search for the town, or paste coordinates.',
}
const OUT_OF_RANGE = 'Latitude comes first, from −90 to 90, and then longitude, from −180 to 180.'

interface Props {
  value: Coordinates | null
  searchRef?: InputProps['ref']
  onChange(pin: Coordinates & { timezone: string }): void
}

/** Places a venue: by town, by pasted coordinates, by the device's position, by tap or by drag. */
export function PinPicker({ value, searchRef, onChange }: Props): ReactElement {
  const colors = useColors()
  const [text, setText] = useState('')
  const [isLocating, setLocating] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)
  const [centre, setCentre] = useState(value ?? undefined)
  if (value && !centre) setCentre(value)
  const view = useCamera(centre, RADIUS_KM)

  // A position can take seconds to find, and the form will have changed by then.
  const latestOnChange = useRef(onChange)
  useEffect(() => {
    latestOnChange.current = onChange
  })

  function place(at: Coordinates, timezone = timezoneAt(at.lat, at.lng)): void {
    setFailure(null)
    latestOnChange.current({ ...roundCoordinates(at, DECIMALS), timezone })
  }

  function jumpTo(at: Coordinates, timezone?: string): void {
    place(at, timezone)
    setText('')
    setCentre(at)
    view.goHome()
  }

  async function placeHere(): Promise<void> {
    setLocating(true)
    const fix = await locate('exact')
    setLocating(false)
    if ('position' in fix) jumpTo(fix.position)
    else setFailure(FAILURES[fix.failure])
  }

  function offerPasted(): { offer: ReactElement; onSubmit?(): void } | undefined {
    const pasted = readCoordinates(text)
    if (pasted === null) return undefined
    if (pasted === 'out-of-range') return { offer: <Notice tone="danger" message={OUT_OF_RANGE} /> }
    const onSubmit = (): void => jumpTo(pasted)
    const detail = formatCoordinates(pasted)
    return {
      onSubmit,
      offer: <Suggestion title="Put the pin here" detail={detail} onPress={onSubmit} />,
    }
  }

  const pin: MapMarker | null = value && {
    key: `pin ${colors.ground}`,
    at: value,
    label: `The venue's pin, at ${formatCoordinates(value)}`,
    onDragEnd: place,
    ...pinLook(colors, true),
  }

  return (
    <Column gap="sm">
      <TownSearch
        ref={searchRef}
        label="Town or coordinates"
        text={text}
        onChangeText={setText}
        onPick={town => jumpTo(town, town.timezone)}
        instead={offerPasted()}
      />
      <MapFrame
        label="Map for placing the pin"
        view={view}
        height={MAP_HEIGHT}
        markers={pin ? [pin] : []}
        ringsAround={centre}
        inForm
        onPress={place}
      />
      <Row wrap>
        <Column gap="hair" style={{ flexGrow: 1, flexBasis: 150 }}>
          <Text kind="strong">{value ? formatCoordinates(value) : 'No pin yet'}</Text>
          <Text kind="detail" color="dim">
            {value ? 'Drag the pin, or tap the map.' : 'Search above, or tap the map.'}
          </Text>
        </Column>
        <Button
          label="I am here"
          icon={LocateFixed}
          look="secondary"
          compact
          busy={isLocating}
          onPress={placeHere}
        />
      </Row>
      {failure !== null && <Notice tone="danger" message={failure} />}
    </Column>
  )
}
