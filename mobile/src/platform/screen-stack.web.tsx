// The native stack's web build brings a header that no screen uses, at a tenth of the first load.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

/** It keeps its size, as on a phone. With none, its list would measure every row as 0 high. */
const COVERED = { visibility: 'hidden' } as ViewStyle

function ScreenStack(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props)
  const ground = { backgroundColor: useTheme().colors.background }
  return render(
    // It takes up the room, so that a note docks under the screens and not over them.
    <View style={{ flex: 1 }}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[StyleSheet.absoluteFill, ground, index !== state.index && COVERED]}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </View>,
  )
}

export const createScreenStack = createNavigatorFactory(ScreenStack)
