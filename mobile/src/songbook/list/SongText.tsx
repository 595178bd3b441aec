import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PlainView } from '@app/platform/plain-parts'
import { NewTag } from '@app/ui/kit/Pill'
import { Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'

interface Props {
  title: string
  /** The artist, and whatever else tells the song apart. */
  detail: string
  isNew: boolean
}

/** One element, so that a row reused for another new song does not draw it again. */
const NEW_TAG = <NewTag />

/** The two lines of a song in a list. */
export function SongText({ title, detail, isNew }: Props): ReactElement {
  return (
    <PlainView style={styles.lines}>
      <Text kind="heading" numberOfLines={2}>
        {title}
      </Text>
      <PlainView style={styles.second}>
        {isNew && NEW_TAG}
        <Text kind="detail" color="dim" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </PlainView>
    </PlainView>
  )
}

const styles = StyleSheet.create({
  lines: { flex: 1, minWidth: 0, gap: SPACE.hair },
  second: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  detail: { flexShrink: 1 },
})
