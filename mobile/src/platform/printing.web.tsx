import type { ReactNode } from 'react'
import { createPortal } from 'react-dom'

export const printPage: (() => void) | null = () => print()

// With no page margin, a browser has nowhere to put its own header and footer.
const RULES = `
  #printed { display: none; }
  @page { margin: 0; size: portrait; }
  @media print {
    :root { color-scheme: light; }
    body > :not(#printed) { display: none !important; }
    #printed { display: flex; align-items: center; justify-content: center; height: 100%; }
  }`

/** While it is mounted, its children are all that the browser prints. */
export function PrintedPage({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div id="printed">
      <style>{RULES}</style>
      {children}
    </div>,
    document.body,
  )
}
