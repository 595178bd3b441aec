import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Selection } from '@domain/search/search'
import type { BookSong, Section, Songbook } from '@domain/search/songbook'
import { LongList } from '@app/platform/LongList'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { MOTION_MS, SPACE } from '@app/ui/tokens'
import { JumpRail, RAIL_WIDTH } from './JumpRail'
import { INTRO_ROW, NEAR_ROW, rowsOf, sectionOfRow, stretchAfterMove, type ListRow } from './rows'

const FIRST_ROWS = 40
const MORE_ROWS = 200

interface Props {
  book: Songbook
  selection: Selection
  /** Empty unless the selection is the whole book. */
  sections: Section[]
  /** The list goes back to its top when this changes, and keeps its place when only the book does. */
  subject: string
  gutter: number
  renderSong(song: BookSong): ReactElement
  /** Shown inside the list, which would cost several frames to make again at the next match. */
  empty?: ReactElement
  /** Above the first song. Keep it stable. */
  intro?: ReactElement
  /** Under the last song. */
  ending?: ReactElement
  /** Where the near misses start, if they need a heading. */
  nearFrom?: number
}

const typeOfRow = (row: ListRow): string =>
  row === INTRO_ROW || row === NEAR_ROW ? row : typeof row

export function SongRows({
  book,
  selection,
  sections,
  subject,
  gutter,
  renderSong,
  empty,
  intro,
  ending,
  nearFrom,
}: Props): ReactElement {
  const styles = useStyles()
  const [section, setSection] = useState(0)
  const [grown, setStretch] = useState({ subject, jumps: 0, from: 0, to: FIRST_ROWS })
  const isCurrent = grown.subject === subject && grown.from < selection.length
  const stretch = useMemo(
    () => (isCurrent ? grown : { subject, jumps: 0, from: 0, to: FIRST_ROWS }),
    [isCurrent, grown, subject],
  )
  // Otherwise going back to an earlier subject would take up its stretch again.
  if (!isCurrent && (grown.from > 0 || grown.to > FIRST_ROWS)) setStretch(stretch)
  if (sections.length === 0 && section > 0) setSection(0)

  // An import can move the song at the top out of the stretch, which then goes with it.
  const topSong = useRef<BookSong>(null)
  const [listed, setListed] = useState(book)
  if (book !== listed) {
    setListed(book)
    const song = sections.length > 0 && topSong.current
    const [was, now] = [listed, book].map(of =>
      song ? of.placeOf({ ...song, songId: song.id }) : null,
    )
    if (was !== null && now !== null) {
      setStretch({ ...stretch, ...stretchAfterMove(stretch, was, now) })
      setSection(sectionOfRow(sections, now))
    }
  }

  const hasIntro = intro !== undefined
  const rows = useMemo(
    () => rowsOf(selection, sections, stretch, { hasIntro, nearFrom }),
    [selection, sections, stretch, hasIntro, nearFrom],
  )

  const growUp = useCallback(
    () =>
      setStretch(now => (now.from > 0 ? { ...now, from: Math.max(0, now.from - MORE_ROWS) } : now)),
    [],
  )
  function growDown(): void {
    if (stretch.to < selection.length) setStretch({ ...stretch, to: stretch.to + MORE_ROWS })
  }

  const settled = useRef(true)
  const jump = useCallback(
    (target: number) => {
      const from = sections[target].start
      settled.current = false
      setSection(target)
      setStretch(({ jumps }) => ({ subject, jumps: jumps + 1, from, to: from + FIRST_ROWS }))
    },
    [sections, subject],
  )

  const { jumps } = stretch
  useEffect(() => {
    topSong.current = null
    // What lies above is added once the finger rests, and the list holds its place.
    const timer = setTimeout(() => {
      settled.current = true
      growUp()
    }, MOTION_MS)
    return () => clearTimeout(timer)
  }, [subject, jumps, growUp])

  function followTopRow(row: ListRow): void {
    if (!settled.current) return
    const top = sectionOfRow(sections, row)
    const place = typeof row === 'number' ? row : sections[top].start
    topSong.current = place > 0 ? book.songAt(place) : null
    setSection(top)
  }

  // A key is new after a jump or a keystroke, or the list would follow a row to its new place.
  const keyOf = useCallback(
    (row: ListRow) =>
      `${subject} ${jumps} ${typeof row === 'string' ? row : book.songAt(row).number}`,
    [book, subject, jumps],
  )

  const renderRow = useCallback(
    (item: ListRow) => {
      if (typeof item === 'number') return renderSong(book.songAt(item))
      if (item === INTRO_ROW) return intro ?? null
      return item === NEAR_ROW ? (
        <Text kind="section" color="dim" role="heading" aria-level={2} style={styles.near}>
          Close matches
        </Text>
      ) : (
        <Text kind="heading" color="accentText" role="heading" aria-level={2} style={styles.letter}>
          {item}
        </Text>
      )
    },
    [book, renderSong, intro, styles],
  )

  const hasRail = sections.length > 1
  const padding = useMemo(
    () => ({
      paddingLeft: gutter,
      paddingRight: hasRail ? RAIL_WIDTH : gutter,
      paddingBottom: SPACE.xl,
    }),
    [gutter, hasRail],
  )

  return (
    <View style={styles.fill}>
      <LongList
        rows={rows}
        subject={`${subject} ${jumps}`}
        keyOf={keyOf}
        typeOf={typeOfRow}
        renderRow={renderRow}
        empty={empty}
        ending={stretch.to >= selection.length ? ending : undefined}
        onNearStart={stretch.from > 0 ? () => settled.current && growUp() : undefined}
        onNearEnd={growDown}
        onTopRow={hasRail ? followTopRow : undefined}
        showsScrollBar={!hasRail}
        contentStyle={padding}
      />
      {hasRail && (
        <JumpRail
          sections={sections}
          current={Math.min(section, sections.length - 1)}
          onJump={jump}
        />
      )}
    </View>
  )
}

const useStyles = themed(() => ({
  fill: { flex: 1 },
  near: { paddingTop: SPACE.gutter, paddingBottom: SPACE.xs },
  letter: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
}))
