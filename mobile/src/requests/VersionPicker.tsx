import { useState, type ReactElement } from 'react'
import { versionsOf, type SongCodes } from '@domain/song-versions'
import { Button } from '@app/ui/kit/Button'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

/** `code`, if it is among several versions that the song still has. */
export const versionAmong = (
  song: SongCodes,
  code: string | null | undefined,
): string | undefined =>
  song.otherCodes ? versionsOf(song).find(version => version === code) : undefined

interface Props {
  song: SongCodes
  /** Left out, the usual one. */
  code?: string
  /** The one that the singer had last time. */
  remembered?: string
  onChange(code: string): void
}

/** One quiet line until it is opened, since most singers take the host's usual version. */
export function VersionPicker({ song, code, remembered, onChange }: Props): ReactElement | null {
  const [isOpen, setOpen] = useState(false)
  const versions = versionsOf(song)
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
