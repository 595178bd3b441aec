import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import type { ReactElement } from 'react'
import { isOnStage } from '@domain/on-stage'
import { singersOf } from '@domain/partner'
import { isLive, isWaiting, type RequestStatus, type SongRequest } from '@domain/request'
import { CallAnswerButtons } from '@app/alerts/AnswerButtons'
import { describeLead, describeSongTime } from '@app/alerts/wait'
import { useOnline } from '@app/api/online'
import { useSwapMyRequests } from '@app/requests/hooks'
import { KeyBadge } from '@app/requests/KeyBadge'
import { useCancel } from '@app/requests/use-cancel'
import { REPEAT_WARNINGS, STATUS_LABELS } from '@app/requests/wording'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed, type Tone } from '@app/ui/theme'
import { AwayButtons } from './AwayButtons'
import { KeyQuestion } from './KeyQuestion'
import { DeclineButton, PartnerStatus } from './partner/PartnerActions'
import { remarksFor } from './remarks'
import { SwipeToCancel } from './SwipeToCancel'
import { progressOf } from './wording'
import { CurrentSingers } from './tonight/OnStage'

interface Props {
  request: SongRequest
  /** All that the singer's phone lists. */
  mine: SongRequest[]
  now: number
  /** For a patron who has been to more than one venue tonight. */
  namesVenue: boolean
  /** For a phone that several singers share. */
  namesSinger: boolean
  /** For the first card, which also says who is singing and who is up next. */
  namesOthers: boolean
  /** The singer's own song that is next ahead of this one in the queue. */
  earlier?: SongRequest
  onChange(): void
  onInvite(): void
}

export function MyRequestCard({
  request,
  now,
  namesVenue,
  earlier,
  ...props
}: Props): ReactElement {
  const styles = useStyles()
  const online = useOnline()
  const [askToCancel, cancelling] = useCancel(request)
  const { status, position, note, repeat, partner, asPartner } = request
  const canChange = isWaiting(status) && !asPartner
  const { title, artist } = request.songSnapshot
  const isSinging = isOnStage(request, now)
  const progress = progressOf(request, now)
  const songTime = describeSongTime(request, now)
  const lead = describeLead(request, now)
  const awayButtons = <AwayButtons request={request} mine={props.mine} />

  return (
    <SwipeToCancel enabled={online && canChange} onSwiped={askToCancel}>
      <Card
        role="group"
        aria-label={title}
        style={(status === 'upnext' || isSinging) && styles.called}
      >
        <Row>
          <Artwork seed={title} />
          <Column gap="hair" grow>
            {(props.namesSinger || partner) && (
              <Text kind="strong" color="dim" numberOfLines={2}>
                {singersOf(
                  request.singerName,
                  partner?.answer === 'declined' ? null : partner?.name,
                )}
              </Text>
            )}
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
          {isSinging ? <Pill label="Singing now" tone="accent" /> : <StatusPill status={status} />}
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
        {songTime !== null && (
          <Column gap="hair" aria-live="polite">
            <Text kind="strong">{songTime}</Text>
            {lead !== null && (
              <Text kind="detail" color="dim">
                {lead}
              </Text>
            )}
          </Column>
        )}
        {request.away && awayButtons}
        {props.namesOthers && <CurrentSingers venueId={request.venueId} own={request} />}
        {note !== '' && (
          <Text kind="detail" color="dim">
            “{note}”
          </Text>
        )}
        {(isLive(status) || status === 'sung') &&
          remarksFor(request).map(remark => (
            <Text key={remark} kind="detail" color="accentText" aria-live="polite">
              {remark}
            </Text>
          ))}
        {repeat && (
          <Text kind="detail" color="accentText">
            {REPEAT_WARNINGS[repeat]}
          </Text>
        )}
        {!request.away && awayButtons}
        <CallAnswerButtons request={request} now={now} />
        {partner && isLive(status) && !asPartner && (
          <PartnerStatus partner={partner} onInvite={props.onInvite} />
        )}
        {asPartner && isWaiting(status) && <DeclineButton request={request} />}
        {status === 'sung' && !isSinging && !asPartner && <KeyQuestion request={request} />}
        {canChange && (
          <>
            <ErrorNotice error={cancelling.error} />
            <Row gap="sm" wrap>
              <Button
                label="Change"
                look="secondary"
                compact
                writes
                onPress={props.onChange}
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
            {earlier && <SwapButton request={request} earlier={earlier} />}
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

function SwapButton({
  request,
  earlier,
}: {
  request: SongRequest
  earlier: SongRequest
}): ReactElement {
  const swapping = useSwapMyRequests()
  return (
    <>
      <ErrorNotice error={swapping.error} />
      <Button
        label={`Sing this before ${earlier.songSnapshot.title}`}
        icon={ArrowUpDown}
        look="quiet"
        compact
        writes
        busy={swapping.isPending}
        onPress={() => swapping.mutate([request.id, earlier.id])}
      />
    </>
  )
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
