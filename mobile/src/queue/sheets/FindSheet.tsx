import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useQueueActions } from '@app/queue/actions'
import { findItems, type Board } from '@app/queue/board'
import { describeTurn, useTimes } from '@app/queue/times'
import { SearchField } from '@app/ui/kit/SearchField'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { SPACE } from '@app/ui/tokens'

/** Of the window's height. It is fixed, so that the field stays put as the matches change. */
const LIST_SHARE = 0.4
const MOST_SHOWN = 20

/** Answers "When am I up?" without a scroll through the queue. */
export function FindSheet({ board, onClose }: { board: Board; onClose(): void }): ReactElement {
  const { open } = useQueueActions()
  const times = useTimes()
  const { height } = useWindowDimensions()
  const [query, setQuery] = useState('')
  const found = findItems(board, query)
  return (
    <Sheet title="When am I up?" onClose={onClose}>
      <SearchField label="Singer or song" value={query} onChangeText={setQuery} autoFocus />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ height: height * LIST_SHARE }}
      >
        {found.length === 0 && (
          <Text color="dim">
            {query.trim() ? 'No request tonight matches that.' : 'Nobody has asked for a song yet.'}
          </Text>
        )}
        {found.slice(0, MOST_SHOWN).map(item => (
          <Touchable
            key={item.request.id}
            onPress={() => open({ kind: 'actions', item })}
            style={styles.match}
          >
            <Row gap="sm">
              <Text kind="heading" style={styles.singer}>
                {item.singer}
              </Text>
              <Column grow>
                <Text kind="detail" color="dim" numberOfLines={1}>
                  {item.request.songSnapshot.title}
                </Text>
              </Column>
            </Row>
            <Text kind="detail">{describeTurn(item.request, times)}</Text>
          </Touchable>
        ))}
        {found.length > MOST_SHOWN && (
          <Text kind="detail" color="dim">
            Type a name to see the rest.
          </Text>
        )}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  match: { gap: SPACE.hair, paddingVertical: SPACE.sm },
  singer: { maxWidth: '70%' },
})
