import { useKeepAwake as useSystemKeepAwake } from '@sayem314/react-native-keep-awake'
import type { ScreenState } from './screen-state'

/** Keeps the screen on for as long as the caller is mounted. */
export function useKeepAwake(): ScreenState {
  useSystemKeepAwake()
  return 'keptOn'
}
