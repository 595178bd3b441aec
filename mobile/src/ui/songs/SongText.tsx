import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Copy } from '../kit/Copy'
import { NewTag } from '../kit/Pill'
import { SPACE } from '../tokens'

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
    <View style={styles.lines}>
      <Copy kind="heading" numberOfLines={2}>
        {title}
      </Copy>
      <View style={styles.second}>
        {isNew && NEW_TAG}
        <Copy kind="detail" color="dim" numberOfLines={1} style={styles.detail}>
          {detail}
        </Copy>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { flex: 1, minWidth: 0, gap: SPACE.hair },
  second: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  detail: { flexShrink: 1 },
})
