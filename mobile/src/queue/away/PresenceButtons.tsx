import DoorOpen from 'lucide-react-native/icons/door-open'
import LogOut from 'lucide-react-native/icons/log-out'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { SingerOfNight } from '@domain/away'
import { counted } from '@domain/wording'
import { useSessionRequests } from '@app/queue/hooks'
import { Button } from '@app/ui/kit/Button'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'
import { liveOf, useMarkLeft, useSingerAway } from './hooks'

const ACTION = { look: 'secondary', compact: true, writes: true } as const

interface Props {
  singer: SingerOfNight
  name: string
  onDone(): void
}

/** Away or Back, and Left, for a singer who has a song waiting or up next. */
export function PresenceButtons({ singer, name, onDone }: Props): ReactElement | null {
  const live = liveOf(useSessionRequests(singer.sessionId, false).data ?? [], singer)
  const isAway = live.some(({ away }) => away)
  const marking = useSingerAway(singer)
  const leaving = useMarkLeft(singer)
  const confirmLeft = useConfirm(
    live.length > 0 && {
      title: `Has ${name} left?`,
      message: `That removes their ${counted(live.length, 'song')}. You can put a song back from Finished.`,
      confirmLabel: 'Yes, they have left',
      destructive: true,
    },
  )

  const sayWhenDone = (message: string): { onSuccess(): void } => ({
    onSuccess() {
      toast(message)
      onDone()
    },
  })
  const toggleAway = (): void =>
    marking.mutate(
      !isAway,
      sayWhenDone(isAway ? `${name} is back` : `${name} is away, and will be passed over`),
    )
  async function askIfLeft(): Promise<void> {
    if (await confirmLeft()) leaving.mutate(undefined, sayWhenDone(`${name} has left`))
  }

  if (live.length === 0) return null
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Button
          {...ACTION}
          label={isAway ? 'Mark back' : 'Mark away'}
          icon={isAway ? Undo : DoorOpen}
          busy={marking.isPending}
          onPress={toggleAway}
          style={styles.grows}
        />
        <Button
          {...ACTION}
          label="Mark left"
          icon={LogOut}
          busy={leaving.isPending}
          onPress={askIfLeft}
          style={styles.grows}
        />
      </Row>
      <ErrorNotice error={marking.error ?? leaving.error} />
    </Column>
  )
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } })
