import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement, ReactNode } from 'react'
import { callProgress } from '@domain/call'
import { SECOND } from '@domain/time'
import { useNow } from '@app/lib/clock'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import type { QueueItem } from './board'
import { CallStatus } from './calling/CallStatus'
import { CALL_WORDS } from './calling/wording'
import { changeStatus, type QueueChange } from './changes'
import { ItemCard, ItemText, KeyTag, MoreButton } from './Item'
import { whoSings } from './wording'

interface Props {
  item: QueueItem
  /** Nobody follows, so the main button is already Mark sung. */
  isLast: boolean
  canPutBack: boolean
  skipButton: ReactNode
  /** A few lines, which leaves the room to the lists. */
  folded: boolean
  onFold(folded: boolean): void
  endTurn(change: QueueChange): void
}

export function UpNextCard({
  item,
  isLast,
  canPutBack,
  skipButton,
  folded,
  onFold,
  endTurn,
}: Props): ReactElement {
  const styles = useStyles()
  const { open } = useQueueActions()
  const foldButton = (
    <IconButton
      label="Up next details"
      aria-expanded={!folded}
      icon={folded ? ChevronUp : ChevronDown}
      look="bare"
      onPress={() => onFold(!folded)}
    />
  )

  if (folded) {
    return (
      <ItemCard item={item} style={[styles.card, styles.folded]}>
        <Row gap="hair">
          <Headline title={`Up next: ${whoSings(item)}`} item={item} />
          <KeyTag keyChange={item.request.keyChange} />
          {foldButton}
        </Row>
        <Row gap="sm" style={styles.progress}>
          <Column grow>
            <Progress item={item} />
          </Column>
          {skipButton}
        </Row>
      </ItemCard>
    )
  }
  return (
    <ItemCard item={item} style={[styles.card, styles.unfolded]}>
      <Row gap="hair" wrap style={styles.top}>
        <Text kind="section" color="accentText" role="heading" aria-level={2} style={styles.label}>
          Up next
        </Text>
        {!isLast && (
          <Button
            label="Mark sung"
            look="quiet"
            compact
            writes
            onPress={() => endTurn(changeStatus(item, 'sung'))}
          />
        )}
        <MoreButton item={item} />
        {foldButton}
      </Row>
      <ItemText item={item} />
      <CallStatus
        request={item.request}
        skipButton={skipButton}
        onPutBack={canPutBack ? () => open({ kind: 'putBack', item }) : undefined}
      />
    </ItemCard>
  )
}

export function Headline({ title, item }: { title: string; item: QueueItem }): ReactElement {
  const song = item.request.songSnapshot
  return (
    <Column gap="hair" grow style={{ paddingRight: SPACE.sm }}>
      <Text kind="strong" numberOfLines={1}>
        {title}
      </Text>
      <Text kind="detail" numberOfLines={1}>
        {song.code ? `${song.code} · ${song.title}` : song.title}
      </Text>
    </Column>
  )
}

function Progress({ item }: { item: QueueItem }): ReactElement {
  const progress = callProgress(item.request, useNow(SECOND))
  const needsHost = progress === 'unconfirmed' || progress === 'declined'
  return (
    <Text kind="detail" role="status" color={needsHost ? 'danger' : 'dim'}>
      {CALL_WORDS[progress]}
    </Text>
  )
}

const useStyles = themed(colors => ({
  card: { paddingLeft: SPACE.lg, borderColor: colors.accent },
  folded: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  progress: { paddingRight: SPACE.sm },
  unfolded: { gap: SPACE.sm, paddingRight: SPACE.lg, paddingBottom: SPACE.md },
  top: { marginRight: -SPACE.lg, marginBottom: -SPACE.sm },
  label: { flexGrow: 1 },
}))
