import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import DoorOpen from 'lucide-react-native/icons/door-open'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { songThatMakesRoom } from '@domain/away'
import { soonestFirst } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { ownInNight, useLetTwoAhead, useMyAway, useStepBack } from '@app/requests/away/hooks'
import {
  describeGivenWay,
  describeStepBack,
  GO_AWAY,
  LET_TWO_AHEAD,
} from '@app/requests/away/wording'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'

const ACTION = { look: 'secondary', compact: true, writes: true } as const

interface Props {
  request: SongRequest
  /** All that the singer's phone lists. */
  mine: SongRequest[]
  /** For a screen that stays on in a pocket: only what needs an answer. */
  sparing?: boolean
}

/** What a singer who is not ready can do. It shows only with their own soonest song. */
export function AwayButtons({ request, mine, sparing }: Props): ReactElement | null {
  const own = ownInNight(mine, request)
  if (soonestFirst(own).at(0)?.id !== request.id) return null
  const { away, call, status, patronId } = request
  if (status === 'upnext') {
    const mayStepBack = call?.answer === 'declined' && !call.ringsUntil
    const makesRoom = songThatMakesRoom(own, patronId)
    return mayStepBack ? <StepBackButtons request={request} makesRoom={makesRoom} /> : null
  }
  if (away) return <AwayNotice request={request} />
  return sparing ? null : <WaitingButtons request={request} />
}

const sayPlace = (moved: SongRequest): void => toast(describeGivenWay(moved))

function WaitingButtons({ request }: { request: SongRequest }): ReactElement {
  const lettingAhead = useLetTwoAhead(request)
  const goingAway = useMyAway(request)
  return (
    <Column gap="sm">
      <ErrorNotice error={goingAway.error ?? lettingAhead.error} />
      <Row gap="sm" wrap>
        {request.position !== null && (
          <Button
            {...ACTION}
            label={LET_TWO_AHEAD}
            look="quiet"
            busy={lettingAhead.isPending}
            onPress={() => lettingAhead.mutate(undefined, { onSuccess: sayPlace })}
            style={styles.grows}
          />
        )}
        <Button
          {...ACTION}
          label={GO_AWAY}
          look="quiet"
          busy={goingAway.isPending}
          onPress={() => goingAway.mutate(true)}
          style={styles.grows}
        />
      </Row>
    </Column>
  )
}

function AwayNotice({ request }: { request: SongRequest }): ReactElement {
  const comingBack = useMyAway(request)
  return (
    <Column gap="sm">
      <Notice
        tone="accent"
        icon={DoorOpen}
        title="You are marked away"
        message="Others are called first until you are back. Your songs keep their places."
      />
      <ErrorNotice error={comingBack.error} />
      <Button
        label="I'm back"
        compact
        writes
        busy={comingBack.isPending}
        onPress={() => comingBack.mutate(false)}
      />
    </Column>
  )
}

function StepBackButtons(props: { request: SongRequest; makesRoom?: SongRequest }): ReactElement {
  const steppingBack = useStepBack(props.request.id)
  const button = (label: string, away: boolean): ReactElement => (
    <Button
      {...ACTION}
      label={label}
      busy={steppingBack.isPending && steppingBack.variables.away === away}
      disabled={steppingBack.isPending}
      // The card is gone by then, and `onSuccess` with it.
      onPress={() =>
        steppingBack
          .mutateAsync({ away, givesWayId: props.makesRoom?.id })
          .then(sayPlace, () => undefined)
      }
      style={styles.grows}
    />
  )
  return (
    <Column gap="sm">
      <Notice
        icon={ChevronsDown}
        title="Sing it later?"
        message={describeStepBack(props.makesRoom)}
      />
      <ErrorNotice error={steppingBack.error} />
      <Row gap="sm" wrap>
        {button(LET_TWO_AHEAD, false)}
        {button(GO_AWAY, true)}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } })
