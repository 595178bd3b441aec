import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@app/ui/kit/Button'
import { Pill } from '@app/ui/kit/Pill'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'

/** Ends a search's results, so that no search is a dead end. */
export function AskTheHost({
  isAsked,
  onPress,
}: {
  isAsked: boolean
  onPress(): void
}): ReactElement {
  return (
    <Column style={styles.centre}>
      {isAsked ? (
        <Pill tone="success" icon={Check} label="You have asked the host for it" />
      ) : (
        <>
          <Text kind="detail" color="dim" centered>
            Is your song not here?
          </Text>
          <Button label="Ask the host for it" look="secondary" writes onPress={onPress} />
        </>
      )}
    </Column>
  )
}

/** Takes its place under a filter, since the rest of the book may have the song. */
export function SearchEverything({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Column style={styles.centre}>
      <Button label="Search the whole songbook" look="secondary" onPress={onPress} />
    </Column>
  )
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', paddingVertical: SPACE.md } })
