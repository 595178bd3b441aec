import type { ReactElement } from 'react'
import { Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { usePreferences } from '@app/ui/preferences'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import { SHORTCUTS, type Shortcut } from './shortcuts'

const HINTS: [Shortcut, string][] = [
  ['next', 'Next'],
  ['onStage', 'On stage'],
  ['accept', 'Accept'],
  ['find', 'Find'],
  ['shortcuts', 'Shortcuts'],
]

export function KeyCap({ name }: { name: Shortcut }): ReactElement {
  return (
    <Text kind="tag" centered style={useStyles().cap}>
      {SHORTCUTS[name].key.toUpperCase()}
    </Text>
  )
}

/** The keys that are used most, as one button that lists them all. */
export function KeyHints(): ReactElement {
  const styles = useStyles()
  const { open } = useQueueActions()
  const isOn = usePreferences(preferences => preferences.shortcuts)
  return (
    <Touchable onPress={() => open({ kind: 'shortcuts' })} style={styles.hints}>
      {isOn ? (
        HINTS.map(([name, label]) => (
          <Row key={name} gap="xs">
            <KeyCap name={name} />
            <Text kind="tag" color="dim">
              {label}
            </Text>
          </Row>
        ))
      ) : (
        <Text kind="tag" color="dim">
          Keyboard shortcuts are off
        </Text>
      )}
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.md,
    marginVertical: -SPACE.sm,
  },
  cap: {
    minWidth: SPACE.gutter + SPACE.hair,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.small - SPACE.hair,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}))
