import { useCallback } from 'react'
import { hidingTest, type HiddenFor, type HidingRules } from '@domain/hiding'
import { inChunks, TEXT_STEPS, type Job } from '@domain/job'
import type { Songbook } from '@domain/search/songbook'
import { useLatestJob } from '@app/songbook/between-frames'

export interface Preview {
  book: Songbook
  rules: HidingRules
  /** By place, in A–Z order. */
  hidden: Map<number, HiddenFor>
}

function* findHidden(book: Songbook, rules: HidingRules): Job<Preview> {
  const reasonFor = hidingTest(rules)
  const hidden = new Map<number, HiddenFor>()
  yield* inChunks(book.size, TEXT_STEPS, (from, to) => {
    for (let place = from; place < to; place++) {
      const reason = reasonFor(book.songAt(place))
      if (reason) hidden.set(place, reason)
    }
  })
  return { book, rules, hidden }
}

/** What these rules, which must be memoised, hide. The last answer stays until the next is ready. */
export const usePreview = (book: Songbook, rules: HidingRules): Preview | null =>
  useLatestJob(useCallback(() => findHidden(book, rules), [book, rules])).result

export const NO_RULES: HidingRules = {
  hideExplicit: false,
  hiddenWords: [],
  artists: [],
  songs: [],
}
