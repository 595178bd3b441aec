import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useUpdateProfile } from '@app/account/hooks'
import { ObstacleNotice } from '@app/alerts/AlertBanner'
import { HeadsUpChoice } from '@app/alerts/HeadsUpChoice'
import { useAlertObstacle } from '@app/alerts/hooks'
import { sendTestAlert } from '@app/alerts/listening'
import { useAlertLimit } from '@app/alerts/use-alert-limit'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'

export function AlertSettings(): ReactElement {
  const obstacle = useAlertObstacle()
  const limit = useAlertLimit()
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
        <Text kind="detail" color="dim">
          {limit}
        </Text>
      )}
      {on && <HeadsUpChoice />}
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
