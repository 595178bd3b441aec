import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Menu from 'lucide-react-native/icons/menu'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { openSideMenu } from '@app/ui/routes'
import { themed } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { ConnectionNotice } from './ConnectionNotice'
import { Glow } from './Glow'
import { FormContext, useFormFrame } from './saving'
import { Column, Row } from './Stack'
import { BarText, Text } from './Text'

interface Props {
  title: string
  subtitle?: string
  /** Icon buttons beside the menu. */
  actions?: ReactNode
  /** Stays at the bottom, under the thumb: the screen's main action. */
  footer?: ReactNode
  /** False gives the children the whole body, with no gutter: for a list or a map. */
  scrolls?: boolean
  /** Lets a large window use more than one column. */
  wide?: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  children: ReactNode
}

/** The frame of every screen: title, way back, menu, Offline banner and safe areas. */
export function Screen({ title, subtitle, scrolls = true, ...props }: Props): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const { key } = useRoute()
  const isFirst = useNavigationState(state => state.routes[0].key === key)
  const form = useFormFrame()
  const column = [styles.column, props.wide && styles.wide]

  return (
    <View
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Glow />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <BarText>
          <Row gap="xs" style={[column, styles.header, isFirst && styles.firstHeader]}>
            {!isFirst && (
              <IconButton label="Back" icon={ChevronLeft} look="bare" onPress={navigation.goBack} />
            )}
            <Column grow style={styles.titles}>
              <Text kind="title" role="heading" aria-level={1} numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text kind="detail" color="dim" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {props.actions}
            <IconButton label="Menu" icon={Menu} look="bare" onPress={openSideMenu} />
          </Row>
          <ConnectionNotice style={[column, styles.banner]} />
        </BarText>
        <FormContext value={form}>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={props.refreshControl}
              contentContainerStyle={[column, styles.content]}
            >
              {props.children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{props.children}</View>
          )}
          {props.footer ? (
            <View style={styles.footer}>
              <Column gap="sm" style={[column, styles.footerContent]}>
                <BarText>{props.footer}</BarText>
              </Column>
            </View>
          ) : null}
        </FormContext>
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = themed(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  wide: { maxWidth: SIZE.page },
  header: { paddingLeft: SPACE.sm, paddingRight: SPACE.md, paddingVertical: SPACE.md },
  firstHeader: { paddingLeft: SPACE.gutter },
  titles: { gap: 0 },
  banner: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.xs },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.ground },
  footerContent: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}))
