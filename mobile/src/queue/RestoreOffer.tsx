import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Row } from '@app/ui/kit/Stack'
import { useRestoreOffer, useRestoreQueue, useStartAfresh } from './hooks'
import { describeOffer } from './wording'

/** Offers back what closing cancelled, in a session that is open again. */
export function RestoreOffer({ session }: { session: Session }): ReactElement | null {
  const { data: offer } = useRestoreOffer(session.id)
  const restore = useRestoreQueue(session.id)
  const afresh = useStartAfresh(session.id)

  async function askToStartAfresh(): Promise<void> {
    const sure = await confirm({
      title: 'Start without the old queue?',
      message: 'Its requests stay under Finished, where you can put them back one at a time.',
      confirmLabel: 'Start afresh',
      destructive: true,
    })
    if (sure) afresh.mutate()
  }

  if (!offer?.returning) return null
  return (
    <Notice
      tone="accent"
      icon={Undo}
      title="Put the old queue back?"
      message={describeOffer(offer)}
    >
      <Row gap="sm" wrap>
        <Button
          label="Put it back"
          compact
          writes
          busy={restore.isPending}
          disabled={afresh.isPending}
          onPress={() => restore.mutate()}
        />
        <Button
          label="Start afresh"
          look="bare"
          compact
          writes
          busy={afresh.isPending}
          disabled={restore.isPending}
          onPress={askToStartAfresh}
        />
      </Row>
      <ErrorNotice error={restore.error ?? afresh.error} />
    </Notice>
  )
}
