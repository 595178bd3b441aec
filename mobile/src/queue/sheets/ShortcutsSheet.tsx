import type { ReactElement } from 'react'
import { KeyCap } from '@app/queue/KeyHints'
import { SHORTCUTS, type Shortcut } from '@app/queue/shortcuts'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'
import { usePreferences } from '@app/ui/preferences'

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactElement {
  const isOn = usePreferences(preferences => preferences.shortcuts)
  return (
    <Sheet title="Keyboard shortcuts" subtitle="Escape closes a sheet" onClose={onClose}>
      <Column>
        {(Object.keys(SHORTCUTS) as Shortcut[]).map(name => (
          <Row key={name}>
            <KeyCap name={name} />
            <Column grow>
              <Text>{SHORTCUTS[name].does}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <SwitchRow
        label="Use these keys"
        detail="On this device. They do nothing while you type, or while a sheet is open."
        on={isOn}
        onChange={shortcuts => usePreferences.setState({ shortcuts })}
      />
    </Sheet>
  )
}
