import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useMemo, useState, type ReactElement } from 'react'
import { MAX_SONGS_A_DELETE } from '@domain/song-import'
import {
  MAX_REJECTED_LISTED,
  UPLOAD_SOURCE,
  type AbsentSong,
  type UploadReview,
  type Uploads,
} from '@domain/song-upload'
import { counted, formatCount } from '@domain/wording'
import { useDeleteSongs, useLastImport } from '@app/songbook/manage/hooks'
import { ReasonItem } from '@app/songbook/manage/import/LineItem'
import { TabbedList, tabOf } from '@app/songbook/manage/import/TabbedList'
import { OwnSongRow } from '@app/songbook/manage/OwnSongRow'
import { UndoImportButton } from '@app/songbook/manage/UndoButtons'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { confirm } from '@app/ui/kit/Dialog'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useUploadReview, useUploads } from './hooks'
import { missingLine, unsureLine } from './wording'

const TITLE = 'Review the upload'
const NOTHING: ReadonlySet<string> = new Set()

function Review({ review }: { review: UploadReview }): ReactElement {
  const { uploads, missing, unsure, rejected } = review
  const [ticked, setTicked] = useState(NOTHING)
  const deleting = useDeleteSongs()
  const lastId = useLastImport().data?.import?.id
  const { importId } = uploads.find(upload => upload.importId === lastId) ?? uploads[0]
  // Only what is still listed is removed, whatever has changed since it was ticked.
  const ids = useMemo(
    () => [...missing.items, ...unsure.items].map(({ id }) => id).filter(id => ticked.has(id)),
    [missing, unsure, ticked],
  )
  const songs = counted(ids.length, 'song')
  const isAllTicked = missing.items.every(({ id }) => ticked.has(id))
  const isCutShort = uploads.some(({ state }) => state === 'cutShort')

  function toggle({ id }: AbsentSong): void {
    const next = new Set(ticked)
    if (!next.delete(id)) next.add(id)
    setTicked(next)
  }
  const toggleAll = (): void =>
    setTicked(isAllTicked ? NOTHING : new Set([...ids, ...missing.items.map(({ id }) => id)]))

  async function remove(): Promise<void> {
    const isWanted = await confirm({
      title: `Remove ${songs}?`,
      message: 'Requests already made stay as they are. Undoing the upload brings the songs back.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      destructive: true,
    })
    if (!isWanted) return
    function onSuccess(): void {
      toast(`Removed ${songs}`)
      setTicked(NOTHING)
    }
    deleting.mutate({ ids, importId, fileName: UPLOAD_SOURCE }, { onSuccess })
  }

  const row = (song: AbsentSong): ReactElement => (
    <OwnSongRow song={song} isSelected={ticked.has(song.id)} onPress={toggle} />
  )
  const tabs = [
    { ...tabOf('Missing', missing.items, row), total: missing.total, drawsRows: true },
    { ...tabOf('Unsure', unsure.items, row), total: unsure.total, drawsRows: true },
    {
      ...tabOf('Rejected', rejected, ({ artist, title, reason }) => (
        <ReasonItem isFault reason={reason} text={[artist, title].filter(Boolean).join(' · ')} />
      )),
      total: uploads.reduce((sum, upload) => sum + upload.rejectedCount, 0),
    },
  ]
  return (
    <Screen
      title={TITLE}
      scrolls={false}
      footer={
        missing.total + unsure.total > 0 && (
          <Submit
            label={ids.length > 0 ? `Remove ${songs}` : 'Tick songs to remove'}
            look="danger"
            disabled={ids.length === 0}
            write={deleting}
            onPress={remove}
          />
        )
      }
    >
      <TabbedList tabs={tabs}>
        <Card>
          <Text kind="title" role="status">
            {missingLine(missing)}
          </Text>
          {missing.total > 0 && (
            <>
              <Text kind="detail" color="dim">
                Singers can ask for these until you remove them.
              </Text>
              <Button
                label={
                  isAllTicked
                    ? 'Select none'
                    : `Select ${formatCount(missing.items.length)} missing`
                }
                look="secondary"
                compact
                onPress={toggleAll}
              />
            </>
          )}
          {tabs.some(({ items, total }) => items.length < total) && (
            <Text kind="detail" color="dim">
              {`The lists show the first ${counted(MAX_SONGS_A_DELETE, 'song')}, and the first ${counted(MAX_REJECTED_LISTED, 'rejected row')} of an upload.`}
            </Text>
          )}
          <UndoImportButton importId={importId} label="Undo this upload" />
        </Card>
        {unsure.total > 0 && (
          <Notice
            tone={isCutShort ? 'danger' : 'neutral'}
            message={unsureLine(unsure, isCutShort)}
          />
        )}
      </TabbedList>
    </Screen>
  )
}

function Compared({ uploads }: { uploads: Uploads }): ReactElement {
  const query = useUploadReview(uploads)
  if (query.data?.uploads.length) return <Review review={query.data} />
  return (
    <Screen title={TITLE}>
      <Loaded query={query} loadingLabel="Comparing with your book">
        {() => (
          <EmptyState
            icon={CloudUpload}
            title="No upload to review"
            message="Press Update Remote DB in OpenKJ’s requests window, and its songs are compared with your book here."
          />
        )}
      </Loaded>
    </Screen>
  )
}

/** The songs of the book that OpenKJ did not send. Only those that the host ticks are removed. */
export default function UploadReviewScreen(): ReactElement {
  const query = useUploads()
  const uploads = query.data
  if (uploads?.items.every(({ state }) => state !== 'arriving'))
    return <Compared uploads={uploads} />
  return (
    <Screen title={TITLE}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={CloudUpload}
            title="An upload is arriving"
            message="What is missing shows here once it has ended."
          />
        )}
      </Loaded>
    </Screen>
  )
}
