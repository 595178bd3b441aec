import { lazy, Suspense, type ReactElement } from 'react'
import type { SheetProps } from './SheetPanel'

const loadPanel = (): Promise<typeof import('./SheetPanel')> => import('./SheetPanel')
const SheetPanel = lazy(async () => ({ default: (await loadPanel()).SheetPanel }))

/** The sheet's animation libraries are large, so a browser fetches them after the first screen. */
export const preloadSheet = loadPanel

/** A bottom sheet. Render it to open it, and stop rendering it in `onClose`. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  )
}
