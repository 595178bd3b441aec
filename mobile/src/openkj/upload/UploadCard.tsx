import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactElement } from 'react'
import type { Upload } from '@domain/song-upload'
import { MINUTE, SECOND } from '@domain/time'
import { useNow } from '@app/lib/clock'
import { timeSince } from '@app/openkj/wording'
import { UndoImportButton } from '@app/songbook/manage/UndoButtons'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'
import { useForgetUpload, useSaveUploadSettings, useUploads } from './hooks'
import { countsLine, CUT_SHORT, SKIPPED, skippedTitle, STATES } from './wording'

const FORGET = {
  title: 'Forget this system?',
  message: 'Its songs stay in your book. Those that no other system has will be listed as missing.',
  confirmLabel: 'Forget it',
}

function RigUpload({ upload, isAlone }: { upload: Upload; isAlone: boolean }): ReactElement {
  const { rig, importId, state, skippedCount, lastBatchAt } = upload
  const navigation = useNavigation()
  const now = useNow(10 * SECOND)
  const when = now - Date.parse(lastBatchAt) < MINUTE ? 'just now' : timeSince(lastBatchAt, now)
  const forgetting = useForgetUpload()
  const confirmForgetting = useConfirm(FORGET)
  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        <Pill {...STATES[state]} />
        <Text kind="detail" color="dim">
          {isAlone ? when : `System ${rig}, ${when}`}
        </Text>
      </Row>
      {state !== 'undone' && (
        <Text kind="strong" role="status">
          {countsLine(upload)}
        </Text>
      )}
      {state === 'cutShort' && <Notice tone="danger" message={CUT_SHORT} />}
      {state === 'finished' && skippedCount > 0 && (
        <>
          <Notice title={skippedTitle(skippedCount)} message={SKIPPED} />
          <Button
            label="Import its export"
            look="secondary"
            compact
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
      {state !== 'arriving' && <UndoImportButton importId={importId} label="Undo this upload" />}
      {!isAlone && (
        <Button
          label={`Forget system ${rig}`}
          look="quiet"
          compact
          writes
          busy={forgetting.isPending}
          onPress={async () => (await confirmForgetting()) && forgetting.mutate(importId)}
        />
      )}
      <ErrorNotice error={forgetting.error} />
    </Column>
  )
}

/** Without a key, it shows only what an earlier key uploaded. */
export function UploadCard({ hasKey }: { hasKey: boolean }): ReactElement | null {
  const navigation = useNavigation()
  const { data: uploads, error } = useUploads()
  const saving = useSaveUploadSettings()
  const items = uploads?.items ?? []
  if (!hasKey && items.length === 0) return null
  return (
    <Card>
      <Text kind="heading">Your songbook</Text>
      <Text kind="detail" color="dim">
        Press Update Remote DB in OpenKJ’s requests window. Songs that you lack are added, and none
        is removed unless you choose to.
      </Text>
      {hasKey && uploads && (
        <SwitchRow
          label="These are not new songs"
          detail="For the next upload. Otherwise its songs are marked New for 14 days."
          on={saving.isPending ? saving.variables.notNew : uploads.notNew}
          writes
          onChange={notNew => saving.mutate({ notNew })}
        />
      )}
      <ErrorNotice error={saving.error ?? (uploads ? null : error)} />
      {items.map(upload => (
        <RigUpload key={upload.rig} upload={upload} isAlone={items.length === 1} />
      ))}
      {items.some(({ state }) => state === 'finished' || state === 'cutShort') && (
        <Button
          label="Review what is missing"
          icon={ListChecks}
          look="secondary"
          compact
          onPress={() => navigation.navigate('UploadReview')}
        />
      )}
    </Card>
  )
}
