import { createContext } from 'react'
import type { Drag } from './use-row-drag'
import type { Shift } from './use-steady-board'

/** Read by the few small parts of a row that change during a drag, so that the rest is left alone. */
export const Motion = createContext<{ drag: Drag | null; shift?: Shift }>({ drag: null })
