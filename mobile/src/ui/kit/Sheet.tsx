import { onDemand } from './on-demand'

/**
 * A bottom sheet. Render it to open it, and stop rendering it in `onClose`. Its animation libraries
 * are large, so a browser fetches them after the first screen.
 */
export const Sheet = onDemand(() => import('./SheetPanel'))
