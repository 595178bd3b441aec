import type { ReactElement } from 'react'
import { KEY_ANSWERS, type KeyAnswer, type SongRequest } from '@domain/request'
import { useChangeMyRequest } from '@app/requests/hooks'
import { describeNextKey } from '@app/requests/key-memory'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

const LABELS: Record<KeyAnswer, string> = { high: 'Too high', right: 'Right', low: 'Too low' }

/** After the song. The answer moves the key that is remembered for it. */
export function KeyQuestion({ request }: { request: SongRequest }): ReactElement {
  const answering = useChangeMyRequest(request.id)
  const given = request.keyAnswer
  return (
    <Column gap="sm">
      <Text kind="strong">How was the key?</Text>
      <Row gap="sm" wrap role="radiogroup" aria-label="How was the key?">
        {KEY_ANSWERS.map(keyAnswer => (
          <Button
            key={keyAnswer}
            role="radio"
            aria-checked={keyAnswer === given}
            label={LABELS[keyAnswer]}
            look={keyAnswer === given ? 'primary' : 'secondary'}
            compact
            writes
            disabled={answering.isPending}
            onPress={() => answering.mutate({ keyAnswer })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
      <ErrorNotice error={answering.error} />
      {given && (
        <Text kind="detail" color="dim" aria-live="polite">
          {describeNextKey(request.keyChange, given)}
        </Text>
      )}
    </Column>
  )
}
