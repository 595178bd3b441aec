// Lets the page open with no network, and show notifications. It handles no pushes.
// Scripts need no help: they never change, so the browser's own cache keeps them.
const PAGE = self.registration.scope
const PATIENCE_MS = 3000

async function fetchPage() {
  const response = await fetch(PAGE, { cache: 'no-cache', redirect: 'error' })
  if (!response.ok) throw new Error(`The page answered ${response.status}`)
  // Its links are relative to PAGE, and it is shown at every screen's address.
  const html = (await response.text()).replaceAll('="./', `="${PAGE}`)
  return new Response(html, { headers: response.headers })
}

async function keepPage(page) {
  const copy = page.clone()
  await (await caches.open('page')).put(PAGE, copy)
}

/** The server's page, or the last one that it sent if it is slow or out of reach. */
async function openPage(event) {
  const fresh = fetchPage()
  event.waitUntil(fresh.then(keepPage, () => undefined))
  const kept = await caches.match(PAGE)
  if (!kept) return fresh
  const tooSlow = new Promise(resolve => setTimeout(resolve, PATIENCE_MS, kept))
  return Promise.race([fresh.catch(() => kept), tooSlow])
}

self.addEventListener('install', event => {
  // Where a browser can, everything but the page goes to the network without waking this worker.
  for (const requestMode of ['cors', 'no-cors']) {
    void event.addRoutes?.({ condition: { requestMode }, source: 'network' })
  }
  event.waitUntil(
    fetchPage()
      .then(keepPage)
      .then(() => self.skipWaiting()),
  )
})

self.addEventListener('fetch', event => {
  if (event.request.mode === 'navigate') event.respondWith(openPage(event))
})

self.addEventListener('notificationclick', event => {
  event.notification.close()
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(pages => {
      // Under a sub-path, the site has pages that are not ours.
      const page = pages.find(({ url }) => url.startsWith(PAGE))
      return page ? page.focus() : self.clients.openWindow(`${PAGE}requests`)
    }),
  )
})
