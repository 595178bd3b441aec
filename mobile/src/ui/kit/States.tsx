import type { UseQueryResult } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { isGone } from '@app/api/declare-query'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Button } from './Button'
import { Column } from './Stack'
import { Text } from './Text'

interface EmptyProps {
  icon: LucideIcon
  title: string
  /** What to do next. */
  message: string
  children?: ReactNode
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Column style={styles.centre}>
      <View style={styles.halo}>
        <Icon size={SPACE.xl} color={colors.accentText} />
      </View>
      <Text kind="heading" centered>
        {title}
      </Text>
      <Text kind="detail" color="dim" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  )
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const colors = useColors()
  return (
    <Column style={useStyles().centre}>
      <ActivityIndicator size="large" color={colors.accentText} aria-label={label} />
      <Text kind="detail" color="dim">
        {label}…
      </Text>
    </Column>
  )
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown }
  loadingLabel?: string
  /** What to show once the server has said that it no longer exists. */
  gone?: ReactNode
  children(data: Data): ReactNode
}

/** Shows a query's data, even stale data after a failed refresh, or else why there is none. */
export function Loaded<Data>({
  query,
  loadingLabel,
  gone,
  children,
}: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query
  if (data !== undefined) return children(data)
  if (!error) return <LoadingState label={loadingLabel} />
  if (isGone(error)) {
    return gone ?? <EmptyState icon={CircleAlert} title="No longer here" message={error.message} />
  }
  return (
    <EmptyState
      icon={error.status === null ? WifiOff : CircleAlert}
      title={error.status === null ? 'Not on this device yet' : 'That could not be loaded'}
      message={error.message}
    >
      <Button label="Try again" look="secondary" onPress={() => refetch()} />
    </EmptyState>
  )
}

const useStyles = themed(colors => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  halo: { padding: SPACE.gutter, borderRadius: RADIUS.round, backgroundColor: colors.accentTint },
  message: { maxWidth: SIZE.menu },
}))
