import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SHEET_CONTAINER_STYLE, SheetInput } from '@app/platform/sheet-parts'
import { themed } from '@app/ui/theme'
import { MOTION_MS, RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { confirm } from './Dialog'
import { InputComponent } from './Field'
import { useLeaveGuard } from './leave-guard'
import { Overlay, Scrim } from './Overlay'
import { Column, Row } from './Stack'
import { BarText, Text } from './Text'

export interface SheetProps {
  title: string
  subtitle?: string
  /** Drawn before the title, such as a song's artwork. */
  leading?: ReactNode
  /** Something was typed or chosen, so closing, or leaving the screen, asks first. */
  unsaved?: boolean
  onClose(): void
  children: ReactNode
}

const OPENING = { duration: MOTION_MS }

const DISCARD = {
  title: 'Discard what you typed?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
}

export default function SheetPanel({
  title,
  subtitle,
  unsaved,
  onClose,
  ...props
}: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const window = useWindowDimensions()

  async function askToClose(): Promise<void> {
    if (!unsaved || (await confirm(DISCARD))) onClose()
  }

  return (
    <Overlay label={title} onClose={askToClose}>
      {unsaved && <LeaveGuard />}
      <GestureHandlerRootView style={styles.fill}>
        <Scrim onPress={askToClose} />
        <BottomSheet
          // Left accessible, the sheet would be one element that hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          animationConfigs={OPENING}
          enablePanDownToClose={!unsaved}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACE.gutter}
          onClose={onClose}
          containerStyle={SHEET_CONTAINER_STYLE}
          style={[
            styles.sheet,
            { marginHorizontal: Math.max(0, (window.width - SIZE.column) / 2) },
          ]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column gap="lg" style={[styles.content, { marginBottom: insets.bottom }]}>
              <Row>
                {props.leading}
                <Column gap="hair" grow>
                  <BarText>
                    <Text kind="title" role="heading" aria-level={2} numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text color="dim" numberOfLines={3}>
                        {subtitle}
                      </Text>
                    )}
                  </BarText>
                </Column>
                <IconButton label="Close" icon={X} onPress={askToClose} />
              </Row>
              <InputComponent value={SheetInput}>{props.children}</InputComponent>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  )
}

/** A browser's Back goes to the screen under the sheet, and would take the sheet with it. */
function LeaveGuard(): null {
  useLeaveGuard(true, DISCARD)
  return null
}

function Handle(): ReactElement {
  const styles = useStyles()
  return (
    <Column style={styles.handle}>
      <Column style={styles.grip} />
    </Column>
  )
}

const useStyles = themed(colors => ({
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
  },
  handle: { alignItems: 'center', paddingVertical: SPACE.md },
  grip: {
    width: SIZE.target,
    height: SIZE.rail,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
}))
