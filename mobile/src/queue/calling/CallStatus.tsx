import type { LucideIcon } from 'lucide-react-native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Footprints from 'lucide-react-native/icons/footprints'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Send from 'lucide-react-native/icons/send'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { callProgress, stillRings, type CallProgress } from '@domain/call'
import type { SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useTone, type Tone } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { useCallAgain } from './hooks'
import { CALL_WORDS } from './wording'

const LOOKS: Record<CallProgress, { tone: Tone; icon: LucideIcon }> = {
  aloud: { tone: 'neutral', icon: Megaphone },
  sending: { tone: 'neutral', icon: Send },
  sent: { tone: 'neutral', icon: Send },
  unconfirmed: { tone: 'danger', icon: Megaphone },
  delivered: { tone: 'success', icon: CheckCheck },
  coming: { tone: 'success', icon: Footprints },
  declined: { tone: 'danger', icon: CircleX },
}

interface Props {
  request: SongRequest
  /** Left out once requests have closed, when there is no queue to go back to. */
  onPutBack?(): void
  skipButton: ReactNode
}

/** What came of calling the singer who is up next. Its buttons stay put as the status changes. */
export function CallStatus({ request, onPutBack, skipButton }: Props): ReactElement {
  const now = useNow(SECOND / 2)
  const progress = callProgress(request, now)
  const canRing = progress !== 'aloud' && (!request.call || stillRings(request.call, now))
  const { tone, icon: Icon } = LOOKS[progress]
  const { fill, ink } = useTone(tone)
  const calling = useCallAgain(request)
  return (
    <Column gap="sm">
      <Row role="status" gap="sm" style={[styles.status, { backgroundColor: fill }]}>
        <Icon size={SIZE.icon} color={ink} />
        <Text kind="strong" style={[styles.grow, { color: ink }]}>
          {CALL_WORDS[progress]}
        </Text>
      </Row>
      <ErrorNotice error={calling.error} />
      <Row gap="sm" wrap>
        {canRing && (
          <Button
            label="Call again"
            look="secondary"
            compact
            writes
            disabled={progress === 'sending'}
            busy={calling.isPending}
            onPress={() => calling.mutate()}
            style={styles.button}
          />
        )}
        {onPutBack && (
          <Button
            label="Put back"
            look="secondary"
            compact
            writes
            onPress={onPutBack}
            style={styles.button}
          />
        )}
        {skipButton}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  status: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.control,
  },
  grow: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.xs },
})
