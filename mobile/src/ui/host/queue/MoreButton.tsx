import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement } from 'react'
import { IconButton } from '../../kit/Button'
import { useQueueActions } from './actions'
import type { Slip } from './board'
import { describeSlip } from './queue-copy'

export function MoreButton({ slip }: { slip: Slip }): ReactElement {
  const { open } = useQueueActions()
  return (
    <IconButton
      label={`More for ${describeSlip(slip)}`}
      icon={Ellipsis}
      look="bare"
      onPress={() => open({ kind: 'actions', slip })}
    />
  )
}
