import type { LucideIcon } from 'lucide-react-native'
import BellOff from 'lucide-react-native/icons/bell-off'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Smartphone from 'lucide-react-native/icons/smartphone'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import type { Reach } from '@domain/call'
import type { SongRequest } from '@domain/request'
import { useOnline } from '@app/api/online'
import { Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SIZE, type Colors } from '@app/ui/tokens'
import { useReach } from './hooks'

const MARKS: Record<Reach | 'walkUp', { label: string; icon: LucideIcon; color: keyof Colors }> = {
  reachable: { label: 'Reachable', icon: Smartphone, color: 'success' },
  muted: { label: 'Alerts off', icon: BellOff, color: 'dim' },
  away: { label: 'Out of reach', icon: WifiOff, color: 'dim' },
  walkUp: { label: 'Walk-up', icon: Megaphone, color: 'dim' },
}

/** Whether a call would reach this singer now. While that is unknown it only keeps its line. */
export function ReachMark({ request }: { request: SongRequest }): ReactElement {
  const colors = useColors()
  const online = useOnline()
  const reach = useReach(request)
  const known = request.walkUp ? 'walkUp' : online && reach
  if (!known) return <Text kind="tag"> </Text>
  const { label, icon: Icon, color } = MARKS[known]
  return (
    <Row gap="xs">
      <Icon size={SIZE.smallIcon} color={colors[color]} />
      <Text kind="tag" color={color}>
        {label}
      </Text>
    </Row>
  )
}
