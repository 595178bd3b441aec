import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useOnline } from '@app/api/online'
import { useLatest } from '@app/lib/use-latest'
import { onShortcut } from '@app/platform/keyboard'
import { usePreferences } from '@app/ui/preferences'

export const SHORTCUTS = {
  next: { key: 'n', does: 'Call the next singer, and mark the last one sung', writes: true },
  onStage: { key: 's', does: 'Put the called singer on stage, and call the next', writes: true },
  skip: { key: 'k', does: 'Skip the called singer, and call the next', writes: true },
  accept: { key: 'a', does: 'Accept the first request in the inbox', writes: true },
  reject: { key: 'r', does: 'Reject the first request in the inbox', writes: true },
  walkUp: { key: 'w', does: 'Add a walk-up', writes: true },
  break: { key: 'b', does: 'Take a break', writes: true },
  find: { key: '/', does: 'Find when a singer is up', writes: false },
  finished: { key: 'f', does: 'Show what is finished', writes: false },
  messageAll: { key: 'm', does: 'Message everyone', writes: true },
  shortcuts: { key: '?', does: 'Show these keys', writes: false },
}

export type Shortcut = keyof typeof SHORTCUTS

/** Like the button that it stands for, it is off on a covered screen, and to write while offline. */
export function useShortcut(name: Shortcut, action: () => unknown): void {
  const { key, writes } = SHORTCUTS[name]
  const isWanted = usePreferences(preferences => preferences.shortcuts)
  const isFocused = useIsFocused()
  const online = useOnline()
  const isOn = isWanted && isFocused && (online || !writes)
  const act = useLatest(action)
  useEffect(() => (isOn ? onShortcut(key, () => act.current()) : undefined), [isOn, key, act])
}
