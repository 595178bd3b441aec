import { useState, type ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

interface Props {
  /** The song's disc codes, the host's usual one first. */
  versions: readonly string[]
  code: string | null
  /** The one that the singer had last time. */
  remembered?: string | null
  onChange(code: string): void
}

/** One quiet line until it is opened, since most singers take the host's usual version. */
export function VersionPicker({
  versions,
  code,
  remembered,
  onChange,
}: Props): ReactElement | null {
  const [isOpen, setOpen] = useState(false)
  if (versions.length < 2) return null
  const chosen = code ?? versions[0]

  function labelOf(version: string): string {
    if (version === remembered) return `${version} · yours last time`
    return version === versions[0] ? `${version} · the usual one` : version
  }

  return (
    <Column gap="xs">
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong">Version</Text>
          <Text kind="detail" color="dim">
            {isOpen ? 'Each is another backing track, so its key may differ.' : labelOf(chosen)}
          </Text>
        </Column>
        {!isOpen && (
          <Button
            label={`See all ${versions.length}`}
            aria-label="Choose another version"
            look="quiet"
            compact
            onPress={() => setOpen(true)}
          />
        )}
      </Row>
      {isOpen && (
        <Segments
          label="Version"
          stacked
          options={versions.map(value => ({ value, label: labelOf(value) }))}
          value={chosen}
          onChange={onChange}
        />
      )}
    </Column>
  )
}
