import { useMemo, type ReactElement } from 'react'
import { planReplacement, type ImportPlan, type Replacement } from '@domain/csv/plan'
import { counted } from '@domain/wording'
import { useJob } from '@app/songbook/between-frames'
import { useCurrentSongbook } from '@app/songbook/manage/hooks'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { SkippedItem, SongItem } from './LineItem'
import { TabbedList, tabOf } from './TabbedList'
import { changeLine, codesLine, countsOf } from './wording'

interface Props {
  fileName: string
  plan: ImportPlan
  onCancel(): void
  onReplace(replacement: Replacement): void
}

function Changes({ plan, change }: { plan: ImportPlan; change: Replacement }): ReactElement {
  const tabs = [
    tabOf('Removed', change.removed, song => <SongItem song={song} />),
    tabOf('Added', change.added, song => <SongItem song={song} />),
    tabOf('New code', change.recoded, ({ song, ...codes }) => (
      <SongItem song={song} note={`${codesLine(song)} → ${codesLine(codes)}`} />
    )),
    tabOf('Rejected', plan.rejected, row => <SkippedItem row={row} isFault />),
  ]
  return (
    <TabbedList tabs={tabs}>
      <Card>
        <Text kind="title">{changeLine(countsOf(change))}</Text>
        <Text kind="detail" color="dim">
          {change.keptCount === 1
            ? '1 song stays, with the same date and favourites. You can undo this afterwards.'
            : `${counted(change.keptCount, 'song')} stay, with the same date and favourites. You can undo this afterwards.`}
        </Text>
      </Card>
      {plan.rejected.length > 0 && change.removed.length > 0 && (
        <Notice
          tone="danger"
          message={`${counted(plan.rejected.length, 'row')} of the file cannot be read. A song that is only on such a row is among those removed.`}
        />
      )}
    </TabbedList>
  )
}

/** Shows what replacing the book would do. Exactly the songs that it lists are removed. */
export function ReplaceReview({ fileName, plan, onCancel, onReplace }: Props): ReactElement {
  const query = useCurrentSongbook()
  const book = query.data
  const change = useJob(
    useMemo(() => (book ? () => planReplacement(plan, book) : null), [plan, book]),
  )
  return (
    <Screen
      title="Replace my book"
      subtitle={fileName}
      scrolls={false}
      footer={
        <>
          <Button
            label="Replace my book"
            writes
            disabled={!change}
            onPress={() => change && onReplace(change)}
          />
          <Button label="Back to the preview" look="bare" compact onPress={onCancel} />
        </>
      }
    >
      <Loaded
        query={{ ...query, data: change ?? undefined }}
        loadingLabel="Comparing with your book"
      >
        {loaded => <Changes plan={plan} change={loaded} />}
      </Loaded>
    </Screen>
  )
}
