import { serverNow } from '../../../state/clock'
import { confirm } from '../../kit/Dialog'
import type { Slip } from './board'
import { wasJustCalled } from './queue-copy'

/** Runs `endTurn` at once, unless the singer has only just been called: then the host is asked. */
export async function unlessTooSoon(upNext: Slip | null, endTurn: () => unknown): Promise<void> {
  const isSure =
    !upNext ||
    !wasJustCalled(upNext.request, serverNow()) ||
    (await confirm({
      title: `Has ${upNext.singer} sung already?`,
      message: 'They were called only seconds ago, from this device or another.',
      confirmLabel: 'Yes, they have sung',
      cancelLabel: 'Not yet',
    }))
  if (isSure) endTurn()
}
