import BellRing from 'lucide-react-native/icons/bell-ring'
import Megaphone from 'lucide-react-native/icons/megaphone'
import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Alert } from '../../push/alert'
import { closeAlert } from '../../push/listening'
import { IconButton } from '../kit/Button'
import { Copy } from '../kit/Copy'
import { Column, Row } from '../kit/Stack'
import { themed, useColors } from '../theme'
import { SIZE, SPACE } from '../tokens'

/** A heads-up or a host's message. It docks under the screen, so it covers nothing. */
export function NoteBar({ note }: { note: Alert }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const Icon = note.kind === 'top' ? BellRing : Megaphone
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${note.title}. ${note.body}`), [note])
  return (
    <View role="status" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row style={styles.content}>
        <Icon size={SIZE.icon} color={colors.accentText} />
        <Column gap="hair" grow>
          <Copy kind="strong" numberOfLines={2}>
            {note.title}
          </Copy>
          <Copy kind="detail" numberOfLines={6}>
            {note.body}
          </Copy>
        </Column>
        <IconButton label="Dismiss" icon={X} look="bare" onPress={() => closeAlert(note.key)} />
      </Row>
    </View>
  )
}

const useStyles = themed(colors => ({
  bar: { borderTopWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  content: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    padding: SPACE.md,
    paddingLeft: SPACE.gutter,
  },
}))
