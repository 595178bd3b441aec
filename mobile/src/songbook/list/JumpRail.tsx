import { memo, useRef, useState, type ReactElement } from 'react'
import { View, type GestureResponderEvent } from 'react-native'
import type { Section } from '@domain/search/songbook'
import { PlainView } from '@app/platform/plain-parts'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'

export const RAIL_WIDTH = SIZE.icon + SPACE.md

/** Closer than this, only some letters are drawn, as in a phone's contacts. */
const CROWDED_BELOW = TYPE.tag.fontSize + 1
const TALLEST_LETTER = SPACE.xl

const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowDown: 1, ArrowUp: -1 }
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }]

interface Props {
  sections: Section[]
  /** An index into `sections`. */
  current: number
  onJump(section: number): void
}

/** One tall control to tap or slide along, since a letter alone is too small for a thumb. */
export const JumpRail = memo(function LetterRail({
  sections,
  current,
  onJump,
}: Props): ReactElement {
  const styles = useStyles()
  const [height, setHeight] = useState(Infinity)
  const [held, setHeld] = useState<number | null>(null)
  const railTop = useRef(0)
  const letterHeight = Math.min(TALLEST_LETTER, height / sections.length)
  const drawEvery = Math.ceil(CROWDED_BELOW / letterHeight)
  const clamp = (section: number): number => Math.max(0, Math.min(sections.length - 1, section))

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const section = clamp(Math.floor((nativeEvent.pageY - railTop.current) / letterHeight))
    if (section !== held) onJump(section)
    setHeld(section)
  }

  function step(action: string): void {
    const typed = sections.findIndex(({ letter }) => letter === action.toUpperCase())
    if (action in STEPS) onJump(clamp(current + STEPS[action]))
    else if (typed >= 0) onJump(typed)
  }

  return (
    <View style={styles.lane} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Jump to a letter"
        aria-valuemin={0}
        aria-valuemax={sections.length - 1}
        aria-valuenow={current}
        aria-valuetext={sections[current].letter}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...{
          onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          railTop.current = event.nativeEvent.pageY - event.nativeEvent.locationY
          follow(event)
        }}
        onResponderMove={follow}
        onResponderRelease={() => setHeld(null)}
        onResponderTerminate={() => setHeld(null)}
        style={[styles.rail, NO_BROWSER_GESTURES]}
      >
        {sections.map(({ letter }, section) => (
          <Letter
            key={letter}
            letter={section % drawEvery === 0 ? letter : null}
            height={letterHeight}
            isCurrent={current >= section && current < section + drawEvery}
          />
        ))}
        {held !== null && (
          <View aria-hidden style={[styles.bubble, { top: (held + 0.5) * letterHeight }]}>
            <Text kind="figure" color="onAccent" allowFontScaling={false}>
              {sections[held]?.letter}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
})

interface LetterProps {
  /** Null where there is no room to draw it. */
  letter: string | null
  height: number
  isCurrent: boolean
}

const Letter = memo(function RailLetter({ letter, height, isCurrent }: LetterProps): ReactElement {
  const styles = useStyles()
  return (
    <PlainView aria-hidden style={[styles.slot, { height }]}>
      {letter !== null && (
        <Text
          kind="tag"
          color={isCurrent ? 'accentText' : 'dim'}
          allowFontScaling={false}
          style={styles.letter}
        >
          {letter}
        </Text>
      )}
    </PlainView>
  )
})

const NO_BROWSER_GESTURES: object = { touchAction: 'none', userSelect: 'none', cursor: 'pointer' }

const BUBBLE = SIZE.target + SPACE.md

const useStyles = themed(colors => ({
  lane: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.sm,
    right: 0,
    justifyContent: 'center',
  },
  rail: { width: RAIL_WIDTH },
  slot: {
    position: 'relative',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  letter: { position: 'absolute' },
  bubble: {
    position: 'absolute',
    right: SIZE.target + SPACE.md,
    width: BUBBLE,
    height: BUBBLE,
    marginTop: -BUBBLE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}))
