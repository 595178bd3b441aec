import Animated from 'react-native-reanimated'

/** A view that follows the `transitionProperty` and `transitionDuration` in its style. */
export const GlidingView = Animated.View
