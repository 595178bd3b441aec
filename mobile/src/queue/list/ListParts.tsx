import Scale from 'lucide-react-native/icons/scale'
import Search from 'lucide-react-native/icons/search'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useListWrite, useQueueActions } from '@app/queue/actions'
import { useFairOrder } from '@app/queue/hooks'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { themed, useIsWide } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Finish } from './Lines'

export function Heading({
  title,
  count,
  detail,
  children,
}: {
  title: string
  count: number
  detail?: ReactNode
  children?: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="hair" wrap style={styles.heading}>
      <Row>
        <SectionLabel>{count > 0 ? `${title} · ${count}` : title}</SectionLabel>
        {detail}
      </Row>
      <Row gap="hair" wrap style={styles.tools}>
        {children}
      </Row>
    </Row>
  )
}

export function HeadingTool(props: ComponentProps<typeof Button>): ReactElement {
  return <Button look="quiet" compact writes {...props} style={useStyles().tool} />
}

export function QueueHeading({ count }: { count: number }): ReactElement {
  const { sessionId, open } = useQueueActions()
  const wide = useIsWide()
  const fairOrder = useListWrite(useFairOrder(sessionId), () => 'Singers now take turns')
  const find = { label: 'Find a singer', icon: Search, onPress: () => open({ kind: 'find' }) }
  return (
    <Heading title="Queue" count={count} detail={wide && <Finish />}>
      {wide && <HeadingTool {...find} label="Find" aria-label={find.label} writes={false} />}
      <HeadingTool
        label="Fair order"
        icon={wide ? Scale : undefined}
        disabled={count < 2}
        onPress={() => fairOrder()}
      />
      <HeadingTool
        label="Walk-up"
        icon={wide ? UserPlus : undefined}
        onPress={() => open({ kind: 'walkUp' })}
      />
      {!wide && <IconButton {...find} look="quiet" />}
    </Heading>
  )
}

/** Stands in for the rows of an empty section. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().hint}>
      <Text kind="detail" color="dim" centered>
        {text}
      </Text>
    </View>
  )
}

/** Floats over the top of a list, so that it pushes no row. `atStart` keeps it off a heading's tools. */
export function FloatingButton({
  atStart,
  ...props
}: ComponentProps<typeof Button> & { atStart?: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.overList}>
      <Button
        compact
        look="secondary"
        {...props}
        style={[styles.floating, atStart && styles.atStart]}
      />
    </View>
  )
}

const useStyles = themed(colors => ({
  heading: { minHeight: SIZE.target, alignContent: 'center', justifyContent: 'space-between' },
  tools: { flexShrink: 1, marginRight: -SPACE.xs },
  tool: { gap: SPACE.xs, paddingHorizontal: SPACE.xs, marginLeft: SPACE.xs },
  overList: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  floating: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  atStart: { alignSelf: 'flex-start', marginLeft: SPACE.md },
  hint: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}))
