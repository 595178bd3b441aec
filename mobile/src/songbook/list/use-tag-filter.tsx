import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useMemo, useState, type ReactNode } from 'react'
import type { Songbook } from '@domain/search/songbook'
import { hasTags, placesTagged, type TagFilter } from '@domain/search/tag-filter'
import { onDemand, usePreload } from '@app/ui/kit/on-demand'
import { TogglePill } from '@app/ui/kit/Pill'
import { EmptyState } from '@app/ui/kit/States'
import type { SongFilter } from './SongList'

const TagFilterSheet = onDemand(() => import('./TagFilterSheet'))
const NEEDED_NEXT = [TagFilterSheet]

const NONE_PASS = (
  <EmptyState icon={SlidersHorizontal} title="No songs fit" message="Try fewer filters." />
)

interface TagFiltering {
  /** `within`, narrowed by the chosen tags. */
  filter: SongFilter | undefined
  /** For the list's toolbar. A book without tags has none. */
  control: ReactNode
  clear(): void
}

export function useTagFilter(book: Songbook, within: SongFilter | undefined): TagFiltering {
  const [chosen, setChosen] = useState<TagFilter>({})
  const [isOpen, setOpen] = useState(false)
  const isOffered = hasTags(book)
  usePreload(NEEDED_NEXT, isOffered && book.canSearch)
  const chosenCount = isOffered ? Object.values(chosen).filter(Boolean).length : 0
  const filter = useMemo((): SongFilter | undefined => {
    if (chosenCount === 0 || within?.places.length === 0) return within
    const places = placesTagged(book, chosen, within?.places)
    return { name: 'the filtered songs', places, empty: NONE_PASS }
  }, [book, chosen, chosenCount, within])

  const songCount = filter?.places.length ?? book.size
  const control = useMemo(
    () =>
      isOffered && (
        <>
          <TogglePill
            label="Filters"
            icon={SlidersHorizontal}
            on={chosenCount > 0}
            onPress={() => setOpen(true)}
          />
          {isOpen && (
            <TagFilterSheet
              book={book}
              filter={chosen}
              songCount={songCount}
              onChange={setChosen}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      ),
    [isOffered, isOpen, book, chosen, chosenCount, songCount],
  )
  return { filter, control, clear: () => setChosen({}) }
}
