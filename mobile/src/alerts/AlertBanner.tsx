import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useUpdateProfile } from '@app/account/hooks'
import { alertDevice } from '@app/platform/alerts'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { useAlertObstacle, usePush } from './hooks'
import { askPermission } from './listening'
import { PocketCard } from './pocket/PocketCard'
import { pocket } from './pocket/this-pocket'
import { OBSTACLES, type Obstacle } from './wording'

/** What stands in the way of a call, with the one thing that removes it. */
export function ObstacleNotice({ obstacle }: { obstacle: NonNullable<Obstacle> }): ReactElement {
  const updating = useUpdateProfile()
  const { openSettings } = alertDevice
  return (
    <Notice
      {...OBSTACLES[obstacle]}
      tone="accent"
      icon={obstacle === 'unasked' ? BellRing : BellOff}
    >
      {obstacle === 'unasked' && <Button label="Allow alerts" compact onPress={askPermission} />}
      {obstacle === 'denied' && openSettings && (
        <Button label="Open settings" look="secondary" compact onPress={openSettings} />
      )}
      {obstacle === 'switchedOff' && (
        <Button
          label="Switch alerts on"
          look="secondary"
          compact
          writes
          busy={updating.isPending}
          onPress={() => updating.mutate({ pushEnabled: true })}
        />
      )}
      <ErrorNotice error={updating.error} />
    </Notice>
  )
}

/** For My Requests. Nothing is asked for or offered until there is a request to be called for. */
export function AlertBanner(): ReactElement {
  const obstacle = useAlertObstacle()
  const waiting = usePush(push => Boolean(push.awaited))
  const isPocketOn = usePush(push => push.pocketState.playback !== 'off')
  const offered = waiting && obstacle !== 'switchedOff' ? pocket : null
  const matters = {
    unasked: waiting,
    denied: !isPocketOn,
    unavailable: !offered,
    switchedOff: true,
  }
  return (
    <>
      {offered && <PocketCard pocket={offered} />}
      {obstacle && matters[obstacle] && <ObstacleNotice obstacle={obstacle} />}
    </>
  )
}
