import { useRef, type CSSProperties, type ReactElement } from 'react'
import { usePull } from './pull.web'
import type { SwipeRowProps } from './pulled-props'

export { Fragment as SwipeArea } from 'react'

export function SwipeRow({
  enabled,
  motionMs,
  renderMark,
  onSwiped,
  children,
}: SwipeRowProps): ReactElement {
  const row = useRef<HTMLDivElement>(null)
  const mark = useRef<HTMLDivElement>(null)
  const pull = usePull(row, {
    direction: 'left',
    enabled,
    motionMs,
    reach: () => mark.current?.offsetWidth ?? 0,
    onPulled: (_arrived, goBack) => void onSwiped().finally(goBack),
  })
  return (
    <div style={FRAME}>
      <div ref={row} {...pull} style={ROW}>
        {children}
        <div ref={mark} style={MARK}>
          {renderMark()}
        </div>
      </div>
    </div>
  )
}

const FRAME: CSSProperties = { overflow: 'hidden' }
const ROW: CSSProperties = { position: 'relative', touchAction: 'pan-y pinch-zoom' }
/** It waits beyond the row's end, and comes in with it. */
const MARK: CSSProperties = { position: 'absolute', inset: '0 auto 0 100%', display: 'flex' }
