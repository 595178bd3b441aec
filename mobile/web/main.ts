import { createElement } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { startListening } from '@app/alerts/listening'

// Behind the notice, the app would tell the host that a call was seen.
if (getComputedStyle(document.getElementById('too-old')!).display === 'none') {
  startListening()
  createRoot(document.getElementById('root')!).render(createElement(App))
}
