// Lets the page open with no network, and show notifications. It handles no pushes.
// Scripts need no help: they never change, so the browser's own cache keeps them.
const PAGE = '/app/'
const PATIENCE_MS = 3000

async function fetchPage() {
  const response = await fetch(PAGE, { cache: 'no-cache', redirect: 'error' })
  if (!response.ok) throw new Error(`The page answered ${response.status}`)
  await (await caches.open('page')).put(PAGE, response.clone())
  return response
}

/** The server's page, or the last one that it sent if it is slow or out of reach. */
async function openPage() {
  const fresh = fetchPage()
  const kept = await caches.match(PAGE)
  if (!kept) return fresh
  const tooSlow = new Promise(resolve => setTimeout(resolve, PATIENCE_MS, kept))
  return Promise.race([fresh.catch(() => kept), tooSlow])
}

self.addEventListener('install', event => {
  event.waitUntil(fetchPage().then(() => self.skipWaiting()))
})

self.addEventListener('fetch', event => {
  if (event.request.mode === 'navigate') event.respondWith(openPage())
})

self.addEventListener('notificationclick', event => {
  event.notification.close()
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window', includeUncontrolled: true })
      .then(([page]) => (page ? page.focus() : self.clients.openWindow('/app/requests'))),
  )
})
