import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentType,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useLatest } from '@app/lib/use-latest'
import { PlainView } from './plain-parts'
import { glideFrom, usePull } from './pull.web'
import type { BottomPanelProps } from './pulled-props'

/** A browser keeps a field clear of its keyboard by itself. */
export const PanelInput: ComponentType<TextInputProps> = TextInput

/** The first frame after the tap already shows what was opened. */
const RISES_FROM = 'translateY(40%)'

export function BottomPanel({
  Handle,
  scroller,
  motionMs,
  ...props
}: BottomPanelProps): ReactElement {
  const panel = useRef<HTMLDivElement>(null)
  const content = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => void glideFrom(panel.current!, RISES_FROM, motionMs), [motionMs])
  useImperativeHandle(scroller, () => ({
    scrollToEnd: () =>
      content.current?.scrollTo({ top: content.current.scrollHeight, behavior: 'smooth' }),
  }))

  const close = useLatest(props.onPulledAway)
  const pull = usePull(panel, {
    direction: 'down',
    enabled: props.canPullAway,
    motionMs,
    reach: () => panel.current!.offsetHeight,
    onPulled: arrived => void arrived.then(() => panel.current && close.current()),
  })

  return (
    <PlainView style={[styles.frame, { paddingTop: props.topInset }]}>
      {props.backdrop}
      <div ref={panel} className="plain-view" style={PANEL}>
        <PlainView style={[styles.shrinks, props.style]}>
          <div {...pull} onPointerDownCapture={holdPointer} style={HANDLE}>
            <Handle />
          </div>
          <div ref={content} className="plain-view" style={CONTENT}>
            {props.children}
          </div>
        </PlainView>
      </div>
    </PlainView>
  )
}

/** A quick mouse leaves the thin handle with its first move. */
function holdPointer(event: PointerEvent<HTMLElement>): void {
  event.currentTarget.setPointerCapture(event.pointerId)
}

/** Its margins are the backdrop's to be tapped. */
const PANEL: CSSProperties = { position: 'relative', flexShrink: 1, pointerEvents: 'none' }
const HANDLE: CSSProperties = { touchAction: 'none', cursor: 'grab' }
const CONTENT: CSSProperties = { flexShrink: 1, overflow: 'hidden auto' }

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  shrinks: { flexShrink: 1, pointerEvents: 'auto' },
})
