import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { tagChoicesIn, type Counted } from '@domain/search/book-details'
import type { Songbook } from '@domain/search/songbook'
import { EARLY_DECADES, isSameTag, type TagFilter } from '@domain/search/tag-filter'
import { counted } from '@domain/wording'
import { Button } from '@app/ui/kit/Button'
import { TogglePill } from '@app/ui/kit/Pill'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { SectionLabel } from '@app/ui/kit/Text'

const NAMES_SHOWN = { atFirst: 6, atMost: 100 }

const decadeLabel = (decade: number): string =>
  decade === EARLY_DECADES ? `Before ${EARLY_DECADES + 10}` : `${decade}s`

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Column>
  )
}

interface NamesProps {
  title: string
  moreLabel: string
  names: Counted[]
  chosen: string | undefined
  onChange(name: string | undefined): void
}

function Names({ title, moreLabel, names, chosen, onChange }: NamesProps): ReactElement | null {
  const [limit, setLimit] = useState(NAMES_SHOWN.atFirst)
  if (names.length === 0) return null
  return (
    <Group title={title}>
      {names
        .filter(({ name }, rank) => rank < limit || isSameTag(name, chosen))
        .map(({ name }) => (
          <TogglePill
            key={name}
            label={name}
            on={isSameTag(name, chosen)}
            onPress={() => onChange(isSameTag(name, chosen) ? undefined : name)}
          />
        ))}
      {limit < Math.min(names.length, NAMES_SHOWN.atMost) && (
        <Button
          label={moreLabel}
          look="quiet"
          compact
          onPress={() => setLimit(NAMES_SHOWN.atMost)}
        />
      )}
    </Group>
  )
}

interface Props {
  book: Songbook
  filter: TagFilter
  /** The songs that pass it. */
  songCount: number
  onChange(filter: TagFilter): void
  onClose(): void
}

/** Offers only the tags that the book has. */
export default function TagFilterSheet(props: Props): ReactElement {
  const { book, filter, songCount, onChange, onClose } = props
  const choices = useMemo(() => tagChoicesIn(book), [book])
  const change = (changed: TagFilter): void => onChange({ ...filter, ...changed })
  const { duets = false, clean = false } = filter
  return (
    <Sheet title="Filter songs" onClose={onClose}>
      {(choices.hasDuets || choices.hasExplicit) && (
        <Row gap="sm" wrap>
          {choices.hasDuets && (
            <TogglePill label="Duets" on={duets} onPress={() => change({ duets: !duets })} />
          )}
          {choices.hasExplicit && (
            <TogglePill label="Not explicit" on={clean} onPress={() => change({ clean: !clean })} />
          )}
        </Row>
      )}
      {choices.decades.length > 0 && (
        <Group title="Decade">
          {choices.decades.map(decade => (
            <TogglePill
              key={decade}
              label={decadeLabel(decade)}
              on={decade === filter.decade}
              onPress={() => change({ decade: decade === filter.decade ? undefined : decade })}
            />
          ))}
        </Group>
      )}
      <Names
        title="Style"
        moreLabel="More styles"
        names={choices.styles}
        chosen={filter.style}
        onChange={style => change({ style })}
      />
      <Names
        title="Language"
        moreLabel="More languages"
        names={choices.languages}
        chosen={filter.language}
        onChange={language => change({ language })}
      />
      <Row gap="sm">
        <Button
          label="Clear"
          look="secondary"
          disabled={!Object.values(filter).some(Boolean)}
          onPress={() => onChange({})}
        />
        <Column grow>
          <Button label={`Show ${counted(songCount, 'song')}`} onPress={onClose} />
        </Column>
      </Row>
    </Sheet>
  )
}
