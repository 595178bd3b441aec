// The lines across the queue, and each row's wait.
import type { ReactElement } from 'react'
import { counted } from '@domain/wording'
import { PlainView } from '@app/platform/plain-parts'
import { forecastFor, timeAt, useTimes, waitOf } from '@app/queue/times'
import { Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { closingTime } from '@app/venues/dates'

function Line({ text, warns }: { text: string; warns?: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="sm" style={styles.line}>
      <Text kind="tag" color={warns ? 'danger' : 'dim'} style={styles.label}>
        {text}
      </Text>
      <PlainView style={[styles.rule, warns && styles.warning]} />
    </Row>
  )
}

export function RoundLine({ round }: { round: number }): ReactElement {
  return <Line text={['This round', 'Next round'][round - 1] ?? `In ${round - 1} rounds`} />
}

/** Where the night will end: under the last row, or above the `late` ones that will not fit. */
export function EndLine({ late }: { late: number }): ReactElement {
  const times = useTimes()
  const forecast = forecastFor(times)
  if (late > 0) {
    const end = closingTime(times.session, times.timeStyle)
    return <Line warns text={`Closes at ${end}: ${counted(late, 'song')} below may not fit`} />
  }
  return <Line text={forecast ? `Ends around ${timeAt(forecast.finishAt, times)}` : ' '} />
}

export function Finish(): ReactElement | null {
  const times = useTimes()
  const forecast = forecastFor(times)
  if (!forecast) return null
  return (
    <Text kind="detail" color={forecast.isFull ? 'danger' : 'dim'}>
      Ends around {timeAt(forecast.finishAt, times)}
    </Text>
  )
}

export function Wait({
  requestId,
  withTime,
}: {
  requestId: string
  withTime?: boolean
}): ReactElement {
  const styles = useStyles()
  const times = useTimes()
  const item = times.queue.find(({ request }) => request.id === requestId)
  const shown = item && waitOf(item.request, times)
  return (
    <PlainView style={styles.wait}>
      <Text kind="tag" color={withTime ? 'text' : 'dim'} style={styles.figures}>
        {shown?.wait}
      </Text>
      {withTime && (
        <Text kind="tag" color="dim" style={styles.figures}>
          {shown?.time}
        </Text>
      )}
    </PlainView>
  )
}

const useStyles = themed(colors => ({
  line: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.hairline },
  warning: { height: 2, backgroundColor: colors.danger },
  // Room for its longest wording, so that the passing time never rewraps the row.
  wait: { minWidth: SIZE.target + SPACE.gutter, alignItems: 'flex-end' },
  figures: { fontVariant: ['tabular-nums'] },
}))
