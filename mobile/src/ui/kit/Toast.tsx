import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { SECOND } from '@domain/time'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { Text } from './Text'

const SHOWN_FOR = 3.5 * SECOND

const useToast = create<{ message: string } | null>(() => null)

/** Says that something worked. An error belongs in a Notice, which stays. */
export function toast(message: string): void {
  useToast.setState({ message }, true)
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost(): ReactElement | null {
  const shown = useToast()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  useEffect(() => {
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [shown])

  if (!shown) return null
  return (
    <View role="status" style={[styles.toast, { marginTop: insets.top }]}>
      <Text kind="strong" color="ground" centered>
        {shown.message}
      </Text>
    </View>
  )
}

const useStyles = themed(colors => ({
  toast: {
    position: 'absolute',
    // Over the screen's title, the one place where it hides nothing that is being worked on.
    top: SPACE.md,
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}))
