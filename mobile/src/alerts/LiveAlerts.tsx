import type { ReactElement } from 'react'
import { DeclinedCall } from './DeclinedCall'
import { usePush } from './hooks'
import { NoteBar } from './NoteBar'
import { UpNextAlert } from './UpNextAlert'

/** Part of the first download, since a call can be the last thing that the network brings. */
export function LiveAlerts(): ReactElement {
  const alerts = usePush(push => push.alerts)
  const call = alerts.filter(({ kind }) => kind === 'call').pop()
  return (
    <>
      <NoteBar alerts={alerts} />
      <DeclinedCall />
      {call && <UpNextAlert key={call.key} alert={call} />}
    </>
  )
}
