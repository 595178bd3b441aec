import type { ReactElement } from 'react'
import { isWaiting, type SongRequest } from '@domain/request'
import { useOnline } from '../../state/connection'
import { CallAnswerButtons } from '../alerts/AnswerButtons'
import { Artwork } from '../kit/Artwork'
import { Button } from '../kit/Button'
import { Card } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { ErrorNotice } from '../kit/Notice'
import { Column, Row } from '../kit/Stack'
import { themed } from '../theme'
import { KeyBadge } from './KeyBadge'
import { NameRemark } from './NameRemark'
import { StatusPill } from './StatusPill'
import { SwipeToCancel } from './SwipeToCancel'
import { useCancel } from './use-cancel'
import { progressOf, REPEAT_WARNINGS } from './wording'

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
            <Copy kind="heading" numberOfLines={3}>
              {title}
            </Copy>
            <Copy kind="detail" color="dim" numberOfLines={2}>
              {namesVenue ? `${artist} · ${request.venueName}` : artist}
            </Copy>
          </Column>
          <KeyBadge keyChange={request.keyChange} />
        </Row>
        <Row gap="sm" wrap aria-live="polite">
          <StatusPill status={status} />
          {position !== null && <Copy kind="heading">Position {position}</Copy>}
          {progress !== null && (
            <Copy
              kind="detail"
              color={status === 'rejected' ? 'text' : 'dim'}
              style={styles.shrinks}
            >
              {progress}
            </Copy>
          )}
        </Row>
        {note !== '' && (
          <Copy kind="detail" color="dim">
            “{note}”
          </Copy>
        )}
        <NameRemark request={request} />
        {repeat && (
          <Copy kind="detail" color="accentText">
            {REPEAT_WARNINGS[repeat]}
          </Copy>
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
