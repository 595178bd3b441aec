import type { ReactElement } from 'react'
import { isLive, isWaiting, type RequestStatus, type SongRequest } from '@domain/request'
import { CallAnswerButtons } from '@app/alerts/AnswerButtons'
import { useOnline } from '@app/api/online'
import { KeyBadge } from '@app/requests/KeyBadge'
import { useCancel } from '@app/requests/use-cancel'
import { progressOf, REPEAT_WARNINGS, STATUS_LABELS } from '@app/requests/wording'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed, type Tone } from '@app/ui/theme'
import { SwipeToCancel } from './SwipeToCancel'

interface Props {
  request: SongRequest
  now: number
  /** For a patron who has been to more than one venue tonight. */
  namesVenue: boolean
  onChange(): void
}

export function MyRequestCard({ request, now, namesVenue, onChange }: Props): ReactElement {
  const styles = useStyles()
  const online = useOnline()
  const [askToCancel, cancelling] = useCancel(request)
  const { status, position, note, repeat } = request
  const { title, artist } = request.songSnapshot
  const progress = progressOf(request, now)

  return (
    <SwipeToCancel enabled={online && isWaiting(status)} onSwiped={askToCancel}>
      <Card role="group" aria-label={title} style={status === 'upnext' && styles.called}>
        <Row>
          <Artwork seed={title} />
          <Column gap="hair" grow>
            <Text kind="heading" numberOfLines={3}>
              {title}
            </Text>
            <Text kind="detail" color="dim" numberOfLines={2}>
              {namesVenue ? `${artist} · ${request.venueName}` : artist}
            </Text>
          </Column>
          <KeyBadge keyChange={request.keyChange} />
        </Row>
        <Row gap="sm" wrap aria-live="polite">
          <StatusPill status={status} />
          {position !== null && <Text kind="heading">Position {position}</Text>}
          {progress !== null && (
            <Text
              kind="detail"
              color={status === 'rejected' ? 'text' : 'dim'}
              style={styles.shrinks}
            >
              {progress}
            </Text>
          )}
        </Row>
        {note !== '' && (
          <Text kind="detail" color="dim">
            “{note}”
          </Text>
        )}
        <NameRemark request={request} />
        {repeat && (
          <Text kind="detail" color="accentText">
            {REPEAT_WARNINGS[repeat]}
          </Text>
        )}
        <CallAnswerButtons request={request} now={now} />
        {isWaiting(status) && (
          <>
            <ErrorNotice error={cancelling.error} />
            <Row gap="sm" wrap>
              <Button
                label="Change key or note"
                look="secondary"
                compact
                writes
                onPress={onChange}
                style={styles.grows}
              />
              <Button
                label="Cancel"
                look="danger"
                compact
                writes
                busy={cancelling.isPending}
                onPress={askToCancel}
              />
            </Row>
          </>
        )}
      </Card>
    </SwipeToCancel>
  )
}

const useStyles = themed(colors => ({
  called: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  grows: { flexGrow: 1 },
  shrinks: { flexShrink: 1 },
}))

function remarkOn({ singerName, renamed }: SongRequest): string | null {
  if (renamed?.awaitsApproval) {
    return `The stage screen shows ${renamed.from} until the host approves ${singerName}.`
  }
  return renamed?.by === 'host'
    ? `The host changed your name from ${renamed.from} to ${singerName}.`
    : null
}

/** Tells a singer when the room will see a name other than the one that they gave. */
export function NameRemark({ request }: { request: SongRequest }): ReactElement | null {
  const remark = isLive(request.status) && remarkOn(request)
  return remark ? (
    <Text kind="detail" color="accentText" aria-live="polite">
      {remark}
    </Text>
  ) : null
}

const TONES: Record<RequestStatus, Tone> = {
  pending: 'neutral',
  accepted: 'success',
  rejected: 'danger',
  upnext: 'accent',
  sung: 'success',
  cancelled: 'neutral',
}

export function StatusPill({ status }: { status: RequestStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={TONES[status]} />
}
