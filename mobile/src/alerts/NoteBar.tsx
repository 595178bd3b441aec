import type { LucideIcon } from 'lucide-react-native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Megaphone from 'lucide-react-native/icons/megaphone'
import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SECOND, type Instant } from '@domain/time'
import { useNow } from '@app/lib/clock'
import type { Alert } from '@app/platform/alert-device'
import { IconButton } from '@app/ui/kit/Button'
import { Column, Row } from '@app/ui/kit/Stack'
import { useJustChanged } from '@app/ui/kit/tap-guard'
import { BarText, Text } from '@app/ui/kit/Text'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { closeAlert } from './listening'
import { describeAge } from './wording'

/** A heads-up and the host's latest message. It docks under the screen, so it covers nothing. */
export function NoteBar({ alerts }: { alerts: Alert[] }): ReactElement | null {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const headsUp = alerts.find(({ kind }) => kind === 'top')
  const [message, ...earlier] = alerts
    .filter(({ kind }) => kind === 'message')
    .reverse()
    .sort((first, second) => Date.parse(second.sentAt!) - Date.parse(first.sentAt!))
  if (!headsUp && !message) return null
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BarText>
        {headsUp && <Note key={headsUp.key} note={headsUp} icon={BellRing} lines={2} />}
        {message && (
          <Note key={message.key} note={message} icon={Megaphone} lines={8}>
            <MessageFooter sentAt={message.sentAt!} earlier={earlier.length} />
          </Note>
        )}
      </BarText>
    </View>
  )
}

interface NoteProps {
  note: Alert
  icon: LucideIcon
  lines: number
  children?: ReactNode
}

function Note({ note, icon: Icon, lines, children }: NoteProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { key, title, body } = note
  const justCame = useJustChanged(key)
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${body}`), [title, body])
  return (
    <Row style={styles.note}>
      <Icon size={SIZE.icon} color={colors.accentText} />
      <Column gap="hair" grow>
        <Column role="status" gap="hair">
          <Text kind="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text kind="detail" numberOfLines={lines}>
            {body}
          </Text>
        </Column>
        {children}
      </Column>
      <IconButton
        label="Dismiss"
        icon={X}
        look="bare"
        disabled={justCame}
        onPress={() => closeAlert(key)}
      />
    </Row>
  )
}

function MessageFooter({ sentAt, earlier }: { sentAt: Instant; earlier: number }): ReactElement {
  const now = useNow(15 * SECOND)
  return (
    <Row gap="sm" wrap>
      <Text kind="tag" color="dim">
        {describeAge(sentAt, now)}
      </Text>
      {earlier > 0 && (
        <Text kind="tag" color="accentText">
          {`${earlier} more unread`}
        </Text>
      )}
    </Row>
  )
}

const useStyles = themed(colors => ({
  bar: { borderTopWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  note: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.md,
  },
}))
