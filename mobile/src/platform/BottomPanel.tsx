import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet'
import { useMemo, type ComponentType, type ReactElement, type Ref } from 'react'
import { StyleSheet, type TextInputProps } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { BottomPanelProps } from './pulled-props'

/** Tells its panel when it has the keyboard, so that the panel moves clear. */
export const PanelInput: ComponentType<TextInputProps> = BottomSheetTextInput

/** Rises from the bottom, as tall as what it holds. */
export function BottomPanel(props: BottomPanelProps): ReactElement {
  const opening = useMemo(() => ({ duration: props.motionMs }), [props.motionMs])
  return (
    <GestureHandlerRootView style={styles.fill}>
      {props.backdrop}
      <BottomSheet
        // Left accessible, the sheet would be one element that hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={props.Handle}
        animationConfigs={opening}
        enablePanDownToClose={props.canPullAway}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={props.topInset}
        onClose={props.onPulledAway}
        style={props.style}
      >
        <BottomSheetScrollView
          ref={props.scroller as Ref<BottomSheetScrollViewMethods>}
          keyboardShouldPersistTaps="handled"
        >
          {props.children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
