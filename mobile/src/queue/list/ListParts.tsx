import Scale from 'lucide-react-native/icons/scale'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useQueueActions } from '@app/queue/actions'
import { Button } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'

export function Heading({
  title,
  count,
  children,
}: {
  title: string
  count: number
  children?: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="hair" wrap style={styles.heading}>
      <SectionLabel>{count > 0 ? `${title} · ${count}` : title}</SectionLabel>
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
  const { fairOrder, open } = useQueueActions()
  return (
    <Heading title="Queue" count={count}>
      <HeadingTool label="Fair order" icon={Scale} disabled={count < 2} onPress={fairOrder} />
      <HeadingTool label="Walk-up" icon={UserPlus} onPress={() => open({ kind: 'walkUp' })} />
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

/** Floats over the top of a list, so that it pushes no row. */
export function FloatingButton(props: ComponentProps<typeof Button>): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.overList}>
      <Button compact look="secondary" {...props} style={styles.floating} />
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
  hint: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}))
