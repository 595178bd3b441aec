import type { ReactElement } from 'react'
import { NEW_SONG_PERIOD } from '@domain/song'
import { DAY } from '@domain/time'
import { Button } from '@app/ui/kit/Button'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

interface Props {
  onAnswer(areNew: boolean): void
  onClose(): void
}

/** A first import is mostly a book that the host has had for years, so a switch is too easily missed. */
export function NewSongsQuestion({ onAnswer, onClose }: Props): ReactElement {
  return (
    <Sheet title="Are these new songs?" onClose={onClose}>
      <Text color="dim">
        {`New songs are marked New for ${NEW_SONG_PERIOD / DAY} days, and requests for them are yellow in your queue.`}
      </Text>
      <Column gap="sm">
        <Button label="No, I already had them" writes onPress={() => onAnswer(false)} />
        <Button label="Yes, mark them New" look="secondary" writes onPress={() => onAnswer(true)} />
      </Column>
    </Sheet>
  )
}
