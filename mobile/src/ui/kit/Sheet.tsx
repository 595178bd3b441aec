import { onDemand } from './on-demand'

/**
 * A bottom sheet. Render it to open it, and stop rendering it in `onClose`. A browser fetches
 * it after the first screen.
 */
export const Sheet = onDemand(() => import('./SheetPanel'))
