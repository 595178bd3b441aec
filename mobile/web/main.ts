import { createElement } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from '../App'
import { startListening } from '../src/push/listening'

startListening()
createRoot(document.getElementById('root')!).render(createElement(App))
