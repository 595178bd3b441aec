import { createElement } from 'react'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { startListening } from '@app/alerts/listening'

// Left relative, it would be looked for afresh under each screen's address.
const icon = document.querySelector<HTMLLinkElement>('link[rel=icon]')!
icon.setAttribute('href', icon.href)

// Behind the notice, the app would tell the host that a call was seen.
if (getComputedStyle(document.getElementById('too-old')!).display === 'none') {
  startListening()
  // At once, so that storage is being read while the browser tidies up after this script.
  flushSync(() => createRoot(document.getElementById('root')!).render(createElement(App)))
}
