import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PlainView } from '@app/platform/plain-parts'
import { FIXED, RADIUS, SIZE } from '@app/ui/tokens'

const BARS = [0, 1, 2, 3]

function hashOf(text: string): number {
  let hash = 5381
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 16777619)
  }
  return hash >>> 0
}

/** A small level meter whose shape and colours follow from `seed`: a song's title, or a name. */
export const Artwork = memo(function ArtworkTile({
  seed,
  size = SIZE.tile,
}: {
  seed: string
  size?: number
}): ReactElement {
  const hash = hashOf(seed)
  return (
    <PlainView
      aria-hidden
      style={[styles.well, { width: size, height: size, borderRadius: size / 4, gap: size / 14 }]}
    >
      {BARS.map(bar => (
        <PlainView
          key={bar}
          style={{
            width: size / 11,
            height: size * (0.2 + ((hash >>> (8 + bar * 5)) % 8) * 0.06),
            borderRadius: RADIUS.round,
            backgroundColor: FIXED.artwork[(hash + (bar >> 1)) % FIXED.artwork.length],
          }}
        />
      ))}
    </PlainView>
  )
})

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED.well,
  },
})
