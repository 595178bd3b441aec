import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { toast } from '@app/ui/kit/Toast'
import { useHelpedVenueId } from '@app/venues/helpers/screen-venue'
import { useBlock } from './hooks'
import { useIsBlocked } from './use-blocked'

interface Props {
  patronId: string
  name: string
  onBlocked(): void
}

export function BlockButton({ patronId, name, onBlocked }: Props): ReactElement | null {
  const block = useBlock()
  const isBlocked = useIsBlocked(patronId)
  const isHelper = useHelpedVenueId() !== undefined

  async function askToBlock(): Promise<void> {
    const sure = await confirm({
      title: `Block ${name}?`,
      message:
        'Their waiting requests are rejected. They can make no more at your venues, even under a new name, unless they change browser or clear it. You can unblock them from the singer list.',
      confirmLabel: 'Block',
      destructive: true,
    })
    if (!sure) return
    block.mutate(patronId, {
      onSuccess() {
        toast(`${name} is blocked`)
        onBlocked()
      },
    })
  }

  if (isHelper) return null
  if (isBlocked) return <Notice icon={Ban} message={`${name} is blocked.`} />
  return (
    <>
      <Button
        label={`Block ${name}`}
        look="danger"
        icon={Ban}
        compact
        writes
        busy={block.isPending}
        onPress={askToBlock}
      />
      <ErrorNotice error={block.error} />
    </>
  )
}
