import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { IconButton } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import type { QueueItem } from './board'
import { KeyTag } from './Item'
import { Headline } from './UpNextCard'
import { describeItem, whoSings } from './wording'

/** It keeps the disc code and the key in sight, since this is the song that the host is playing. */
export function SingingCard({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { open } = useQueueActions()
  return (
    <Row gap="hair" role="group" aria-label={describeItem(item)} style={styles.card}>
      <MicVocal size={SIZE.icon} color={colors.success} style={styles.icon} />
      <Headline title={`Singing now: ${whoSings(item)}`} item={item} />
      <KeyTag keyChange={item.request.keyChange} />
      <IconButton
        label={`More for ${describeItem(item)}`}
        icon={Ellipsis}
        look="bare"
        onPress={() => open({ kind: 'singing', item })}
      />
    </Row>
  )
}

const useStyles = themed(colors => ({
  card: {
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successTint,
  },
  icon: { flexShrink: 0, marginRight: SPACE.sm },
}))
