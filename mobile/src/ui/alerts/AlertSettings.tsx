import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useUpdateProfile } from '../../api/hooks/account'
import { alertDevice } from '../../platform/alerts'
import { sendTestAlert } from '../../push/listening'
import { Button } from '../kit/Button'
import { Card } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { ErrorNotice } from '../kit/Notice'
import { SwitchRow } from '../kit/SwitchRow'
import { ObstacleNotice } from './AlertBanner'
import { useAlertObstacle } from './use-alert-obstacle'

export function AlertSettings(): ReactElement {
  const obstacle = useAlertObstacle()
  const updating = useUpdateProfile()
  const on = obstacle !== 'switchedOff'
  return (
    <Card>
      <SwitchRow
        label="Notifications"
        detail="When you are up next or nearly, and messages from the host."
        on={on}
        writes
        disabled={updating.isPending}
        onChange={pushEnabled => updating.mutate({ pushEnabled })}
      />
      <ErrorNotice error={updating.error} />
      {on && obstacle && <ObstacleNotice obstacle={obstacle} />}
      {!obstacle && (
        <Copy kind="detail" color="dim">
          {alertDevice.limit}
        </Copy>
      )}
      <Button
        label="Send a test alert"
        look="secondary"
        icon={BellRing}
        compact
        disabled={!on}
        onPress={sendTestAlert}
      />
    </Card>
  )
}
