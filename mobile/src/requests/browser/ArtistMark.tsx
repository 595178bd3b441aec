import type { ReactElement } from 'react'
import { PlainView } from '@app/platform/plain-parts'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS } from '@app/ui/tokens'

export const initialsOf = (artist: string): string =>
  (artist.replace(/^the |, the$/i, '').match(/(?:^|\s)[\p{L}\p{N}]/gu) ?? ['♪'])
    .slice(0, 2)
    .map(initial => initial.trim().toUpperCase())
    .join('')

export function ArtistMark({ artist }: { artist: string }): ReactElement {
  return (
    <PlainView aria-hidden style={useStyles().disc}>
      <Text kind="tag" maxFontSizeMultiplier={1} color="dim">
        {initialsOf(artist)}
      </Text>
    </PlainView>
  )
}

const WIDTH = 36

const useStyles = themed(colors => ({
  disc: {
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
}))
