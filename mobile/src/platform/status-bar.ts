import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

export { StatusBar } from 'react-native'

const NO_OPTIONS = {}

/** For the navigator. Only iOS sets its status bar that way. */
export const useStatusBarOptions = (): NativeStackNavigationOptions => NO_OPTIONS
