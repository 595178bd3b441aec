import X from 'lucide-react-native/icons/x'
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isOnline } from '@app/api/online'
import { BottomPanel, PanelInput } from '@app/platform/BottomPanel'
import { themed } from '@app/ui/theme'
import { MOTION_MS, RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { confirm, useChoose, useConfirm } from './Dialog'
import { InputComponent } from './Field'
import { useLeaveGuard } from './leave-guard'
import { Overlay, Scrim } from './Overlay'
import { FormContext, useFormFrame } from './saving'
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

const DISCARD = {
  title: 'Discard what you typed?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
}

const STILL_SENDING = {
  title: 'Still sending',
  message: 'You will see in a moment whether it went through.',
  cancelLabel: 'Wait',
}

const CLOSE_UNANSWERED = {
  title: 'This may not have been sent',
  message:
    'The server has not answered. Keep this open to be told what happened, or close it and check when you are back online.',
  confirmLabel: 'Close anyway',
  cancelLabel: 'Keep it open',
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

  const scroller = useRef<{ scrollToEnd(): void }>(null)
  // Not before the sheet has grown to what it now holds.
  const showEnd = useCallback(
    () => void setTimeout(() => scroller.current?.scrollToEnd(), MOTION_MS),
    [],
  )
  const form = useFormFrame(showEnd)
  const askToWait = useChoose(form.isSaving && STILL_SENDING, [])
  const askToCloseUnanswered = useConfirm(form.isSaving && CLOSE_UNANSWERED)
  const isHeld = unsaved || form.isSaving

  async function mayClose(): Promise<boolean> {
    if (!form.isSaving) return !unsaved || confirm(DISCARD)
    // Only the sheet can tell how its save ends. That takes seconds, unless the server is gone.
    if (!isOnline()) return askToCloseUnanswered()
    await askToWait()
    return false
  }

  async function askToClose(): Promise<void> {
    if (await mayClose()) onClose()
  }

  return (
    <Overlay label={title} onClose={askToClose}>
      {isHeld && <LeaveGuard />}
      <BottomPanel
        backdrop={<Scrim onPress={askToClose} />}
        Handle={Handle}
        topInset={insets.top + SPACE.gutter}
        motionMs={MOTION_MS}
        canPullAway={!isHeld}
        onPulledAway={onClose}
        scroller={scroller}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (window.width - SIZE.column) / 2) }]}
      >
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
          <FormContext value={form}>
            <InputComponent value={PanelInput}>{props.children}</InputComponent>
          </FormContext>
        </Column>
      </BottomPanel>
    </Overlay>
  )
}

/** Closing a browser's tab, or following a link, would take the sheet with it. */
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
