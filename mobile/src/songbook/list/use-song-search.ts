import { useEffect, useMemo, useState } from 'react'
import { searchLeniently, withNearMisses } from '@domain/search/lenient'
import { selectionOf, standingsOf, type Selection } from '@domain/search/ranking'
import { HAS_CHINESE, type CharacterForms } from '@domain/search/scripts'
import type { Songbook } from '@domain/search/songbook'
import { useOnline } from '@app/api/online'
import { log } from '@app/lib/log'
import type { BookSource } from '@app/songbook/api'
import { useJob } from '@app/songbook/between-frames'
import { useHighlights } from '@app/songbook/highlights'
import { useServerSearch } from './use-server-search'

export interface SearchResults {
  /** The matches, and then the near misses. */
  selection: Selection
  /** More than the selection holds, while the server's first page stands in. */
  matchCount: number
  /** Near misses are still being looked for. */
  isUnfinished: boolean
  /** These are the results of the search before, until the server answers. */
  isOutdated?: boolean
}

const loadChinese = (): Promise<{ CHINESE_FORMS: CharacterForms }> =>
  import('@domain/search/chinese-forms')
const loadNear = (): Promise<typeof import('@domain/search/near')> => import('@domain/search/near')

/** A part of the search that is kept out of a patron's first load. Null if it cannot be had. */
function useSearchPart<Part>(
  load: () => Promise<Part>,
  isNeeded: boolean,
): Part | null | undefined {
  const [part, setPart] = useState<Part | null>()
  const online = useOnline()
  useEffect(() => {
    if (!isNeeded) return
    load().then(setPart, error => {
      log(`A part of the search was not loaded: ${String(error)}`)
      setPart(null)
    })
  }, [load, isNeeded, online])
  return part
}

function useDeviceSearch(
  book: Songbook,
  query: string,
  among: readonly number[] | undefined,
  sung: readonly number[] | undefined,
): SearchResults | null {
  const chinese = useSearchPart(loadChinese, HAS_CHINESE.test(query))?.CHINESE_FORMS
  // Worked out ahead, so that the first keystroke does not pay for it.
  useEffect(() => void (book.canSearch && standingsOf(book, sung)), [book, sung])
  const found = useMemo(
    () => searchLeniently(book, query, { among, sung, chinese }),
    [book, query, among, sung, chinese],
  )
  const nearCode = useSearchPart(loadNear, book.canSearch)
  const nearSearch = found?.nearSearch
  const near = useJob(
    useMemo(
      () => (nearSearch && nearCode ? () => nearCode.nearMissesOf(nearSearch) : null),
      [nearSearch, nearCode],
    ),
  )
  const isUnfinished = Boolean(nearSearch) && near === null && nearCode !== null

  // The last near misses stay until the next are found, or the list would blink at every key.
  const [last, setLast] = useState<{ book: Songbook; among: unknown; near: number[] } | null>(null)
  if (near && near !== last?.near) setLast({ book, among, near })
  if (last && !nearSearch) setLast(null)
  const stale = last?.book === book && last.among === among ? last.near : null

  return useMemo(() => {
    if (!found) return null
    const { matches } = found
    const listed =
      found.nearSearch && Array.from({ length: matches.length }, (_, at) => matches.placeAt(at))
    const shown = listed && (near ?? stale)?.filter(place => !listed.includes(place))
    return {
      selection: shown ? withNearMisses(matches, shown) : matches,
      matchCount: matches.length,
      isUnfinished,
    }
  }, [found, near, stale, isUnfinished])
}

/** The server's first page of results, as places in `book`. False asks nothing. */
export function useServerResults(
  book: Songbook,
  source: BookSource,
  query: string | false,
): SearchResults | null {
  const { data: page, isPlaceholderData: isOutdated } = useServerSearch(source, query)
  return useMemo(() => {
    if (!page) return null
    const places = page.items.flatMap(song => book.placeOf({ ...song, songId: song.id }) ?? [])
    const nearFrom = page.items.findIndex(song => song.near)
    const matchCount = nearFrom < 0 ? page.total : nearFrom
    return { selection: selectionOf(places), matchCount, isUnfinished: false, isOutdated }
  }, [book, page, isOutdated])
}

/** Searches on the device. Indexing a large book takes seconds, and until then the server answers. */
export function useSongSearch(
  book: Songbook,
  query: string,
  among: readonly number[] | undefined,
  source: BookSource = 'mine',
): SearchResults | null {
  const sung = useHighlights(source).data?.sung
  const onDevice = useDeviceSearch(book, query, among, sung)
  const onServer = useServerResults(book, source, !onDevice && !among && query)
  return onDevice ?? onServer
}
