import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useLastCall } from '@app/night/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { forecastFor, timeAt, useTimes } from './times'
import { useIsLow } from './use-is-low'

/** Offers Last call once the queue runs to the night's end. Dismissed, it stays away until that moves. */
export function FullQueueNotice(): ReactElement | null {
  const styles = useStyles()
  const times = useTimes()
  const isLow = useIsLow()
  const { session } = times
  const lastCall = useLastCall(session)
  const [dismissedEnd, setDismissedEnd] = useState<string | null>(null)
  const forecast = forecastFor(times)
  if (session.state !== 'open' || session.lastCall || dismissedEnd === session.closesAt) return null
  if (!forecast?.isFull) return null

  return (
    <>
      <Row gap="xs" style={styles.notice}>
        <Column gap="hair" grow role="status" style={styles.words}>
          <Text kind="strong">Tonight is full</Text>
          {!isLow && <Text kind="detail">Ends around {timeAt(forecast.finishAt, times)}</Text>}
        </Column>
        <Button
          label="Last call"
          look="quiet"
          compact
          writes
          busy={lastCall.isPending}
          onPress={() =>
            lastCall.mutate(true, { onSuccess: () => toast('Last call: no more requests') })
          }
        />
        <IconButton
          label="Keep taking requests"
          icon={X}
          look="bare"
          onPress={() => setDismissedEnd(session.closesAt)}
        />
      </Row>
      <ErrorNotice error={lastCall.error} />
    </>
  )
}

const useStyles = themed(colors => ({
  notice: {
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  words: { paddingVertical: SPACE.xs },
}))
