import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement } from 'react'
import { MAX_MESSAGE_LENGTH, type MessageReceipt } from '@domain/call'
import { newId } from '@app/lib/new-id'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useIsWide } from '@app/ui/theme'
import { useSendMessage } from './hooks'
import { describeGoneSinger, describeReceipt } from './wording'

const FOR_ONE = ['Please come and see me', 'You are on in two songs', 'Still here?']
const FOR_ALL = ['Back in 10 minutes', 'Last call for requests', 'Thanks for singing tonight!']

interface Props {
  sessionId: string
  /** Left out, the message goes to all of tonight's singers. */
  singer?: { patronId: string; singerName: string; isGone: boolean }
  onClose(): void
}

export function MessageSheet({ sessionId, singer, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState('')
  const wide = useIsWide()
  /** The same words keep their id, so that the server sends them once however often it is asked. */
  const [ids] = useState(() => new Map<string, string>())
  const sending = useSendMessage(sessionId)
  const text = draft.trim()

  function send(): void {
    const id = ids.get(text) ?? newId()
    ids.set(text, id)
    sending.mutate({ id, text, patronId: singer?.patronId }, { onSuccess: closeIfAllReached })
  }

  function closeIfAllReached(receipt: MessageReceipt): void {
    if (receipt.reachable < receipt.recipients) return
    toast(describeReceipt(receipt))
    onClose()
  }

  return (
    <Sheet
      title={singer ? `Message ${singer.singerName}` : 'Message everyone'}
      subtitle={singer ? undefined : 'All who have asked for a song tonight'}
      unsaved={text !== '' && !sending.data && !sending.isPending && !singer?.isGone}
      onClose={onClose}
    >
      {sending.data ? (
        <>
          <Notice tone="accent" message={describeReceipt(sending.data)} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : singer?.isGone ? (
        <>
          <Notice tone="accent" message={describeGoneSinger(singer.singerName)} />
          {text !== '' && <Text selectable>“{text}” was not sent.</Text>}
          <Button label="Done" look="secondary" onPress={onClose} />
        </>
      ) : (
        <>
          <Field
            label="Message"
            value={draft}
            onChangeText={setDraft}
            editable={!sending.isPending}
            maxLength={MAX_MESSAGE_LENGTH}
            autoFocus={wide}
            counted
            multiline
          />
          <Row wrap gap="sm">
            {(singer ? FOR_ONE : FOR_ALL).map(phrase => (
              <Button
                key={phrase}
                label={phrase}
                look="secondary"
                compact
                disabled={sending.isPending}
                onPress={() => setDraft(phrase)}
              />
            ))}
          </Row>
          <Submit label="Send" icon={Send} disabled={text === ''} write={sending} onPress={send} />
        </>
      )}
    </Sheet>
  )
}
