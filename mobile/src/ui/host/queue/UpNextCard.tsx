import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { callProgress } from '@domain/call'
import { SECOND } from '@domain/time'
import { useNow } from '../../../state/clock'
import { CALL_WORDS } from '../../alerts/alert-wording'
import { CallStatus } from '../../alerts/CallStatus'
import { Button, IconButton } from '../../kit/Button'
import { Copy } from '../../kit/Copy'
import { Column, Row } from '../../kit/Stack'
import { KeyBadge } from '../../requests/KeyBadge'
import { themed } from '../../theme'
import { SPACE } from '../../tokens'
import { useQueueActions } from './actions'
import type { Slip } from './board'
import { unlessTooSoon } from './end-turn'
import { MoreButton } from './MoreButton'
import { become } from './queue-copy'
import { SlipCard, SlipSummary } from './SlipSummary'

interface Props {
  slip: Slip
  /** Nobody follows, so the main button is already Mark sung. */
  isLast: boolean
  canPutBack: boolean
  /** A few lines, which leaves the room to the lists. */
  folded: boolean
  onFold(folded: boolean): void
}

export function UpNextCard({ slip, isLast, canPutBack, folded, onFold }: Props): ReactElement {
  const styles = useStyles()
  const { perform, open } = useQueueActions()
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
      <SlipCard slip={slip} style={[styles.card, styles.folded]}>
        <Headline slip={slip} />
        <KeyBadge keyChange={slip.request.keyChange} />
        {foldButton}
      </SlipCard>
    )
  }
  return (
    <SlipCard slip={slip} style={[styles.card, styles.unfolded]}>
      <Row gap="hair" wrap style={styles.top}>
        <Copy kind="section" color="accentText" role="heading" aria-level={2} style={styles.label}>
          Up next
        </Copy>
        {!isLast && (
          <Button
            label="Mark sung"
            look="quiet"
            compact
            writes
            onPress={() => unlessTooSoon(slip, () => perform(become(slip, 'sung')))}
          />
        )}
        <MoreButton slip={slip} />
        {foldButton}
      </Row>
      <SlipSummary slip={slip} />
      <CallStatus
        request={slip.request}
        onPutBack={canPutBack ? () => open({ kind: 'putBack', slip }) : undefined}
      />
    </SlipCard>
  )
}

function Headline({ slip: { request, singer } }: { slip: Slip }): ReactElement {
  const progress = callProgress(request, useNow(SECOND))
  const { code, title } = request.songSnapshot
  const needsHost = progress === 'unconfirmed' || progress === 'declined'
  return (
    <Column gap="hair" grow style={{ paddingRight: SPACE.sm }}>
      <Copy kind="strong" numberOfLines={1}>
        Up next: {singer}
      </Copy>
      <Copy kind="detail" numberOfLines={1}>
        {code ? `${code} · ${title}` : title}
      </Copy>
      <Copy kind="detail" role="status" color={needsHost ? 'danger' : 'dim'}>
        {CALL_WORDS[progress]}
      </Copy>
    </Column>
  )
}

const useStyles = themed(colors => ({
  card: { paddingLeft: SPACE.lg, borderColor: colors.accent },
  folded: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  unfolded: { gap: SPACE.sm, paddingRight: SPACE.lg, paddingBottom: SPACE.md },
  top: { marginRight: -SPACE.lg, marginBottom: -SPACE.sm },
  label: { flexGrow: 1 },
}))
