import { useEffect, type ReactNode } from 'react'
import { createPortal } from 'react-dom'

export const printPage: (() => void) | null = () => print()

/** While it is mounted, its children are all that the browser prints: see page.css. */
export function PrintedPage(props: { onPrint(): void; children: ReactNode }): ReactNode {
  const { onPrint, children } = props
  // The browser's own menu and Ctrl-P print it too.
  useEffect(() => {
    addEventListener('beforeprint', onPrint)
    return () => removeEventListener('beforeprint', onPrint)
  }, [onPrint])
  useEffect(() => {
    const { classList } = document.documentElement
    classList.add('printing')
    return () => classList.remove('printing')
  }, [])
  return createPortal(<div id="printed">{children}</div>, document.body)
}
