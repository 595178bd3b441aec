import type { ReactElement } from 'react'
import { Notice } from '@app/ui/kit/Notice'
import { useOpenkjStatus } from './hooks'

/** For a host who is about to change their password. OpenKJ itself would stop without a word. */
export function KeyEndsNotice(): ReactElement | null {
  if (!useOpenkjStatus().data?.createdAt) return null
  return (
    <Notice
      tone="accent"
      message="This revokes your OpenKJ key too. Make a new one afterwards, under OpenKJ in the menu."
    />
  )
}
