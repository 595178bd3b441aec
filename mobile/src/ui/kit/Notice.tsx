import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useTone, type Tone } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Column, Row } from './Stack'
import { Text } from './Text'

interface Props {
  message: string
  title?: string
  tone?: Tone
  icon?: LucideIcon
  /** Buttons, under the message. */
  children?: ReactNode
}

/** A tinted box, beside the thing that it is about. */
export function Notice({ message, title, tone = 'neutral', icon, children }: Props): ReactElement {
  const { fill, ink } = useTone(tone)
  const Icon = icon ?? (tone === 'danger' ? CircleAlert : Info)
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: fill }]}
    >
      <Icon size={SIZE.icon} color={ink} />
      <Column gap="sm" grow>
        <Column gap="hair">
          {title !== undefined && <Text kind="strong">{title}</Text>}
          <Text kind="detail">{message}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  )
}

/** Draws nothing while there is no error. */
export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactElement | null {
  return error ? <Notice tone="danger" message={error.message} /> : null
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start', padding: SPACE.md, borderRadius: RADIUS.control },
})
