import Check from 'lucide-react-native/icons/check'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { describeKey } from '@domain/key-change'
import type { Session } from '@domain/venue'
import { useQueueActions } from '@app/queue/actions'
import type { CurrentItem } from '@app/queue/board'
import { ItemSheet } from '@app/queue/Item'
import { whyOver } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

const ACTION = { look: 'secondary', compact: true, writes: true } as const

interface Props {
  item: CurrentItem
  session: Session
  onClose(): void
}

export function SingingSheet({ item, session, onClose }: Props): ReactElement {
  const { perform, open } = useQueueActions()
  const { id, onStage, keyChange, note } = item.request
  const over = (item.isGone || !onStage) && whyOver(item)

  function finish(): void {
    void perform({ kind: 'offStage', requestId: id })
    onClose()
  }

  return (
    <ItemSheet title={item.singer} item={item} onClose={onClose}>
      {over && <Notice tone="accent" {...over} />}
      <Column gap="hair">
        <Text kind="strong">{describeKey(keyChange)}</Text>
        {note !== '' && <Text kind="detail">“{note}”</Text>}
      </Column>
      <Column gap="sm">
        {!over && <Button {...ACTION} label="The song is over" icon={Check} onPress={finish} />}
        {!item.isGone && session.state === 'open' && (
          <Button
            {...ACTION}
            label="Not on stage: put back"
            icon={Undo}
            onPress={() => open({ kind: 'putBack', item })}
          />
        )}
      </Column>
    </ItemSheet>
  )
}
