/** Browsers give a service worker only to HTTPS and to localhost. */
export const HAS_WORKER: boolean = 'serviceWorker' in navigator

/** Chrome on Android shows notifications only through the worker. */
export async function readyWorker(): Promise<ServiceWorkerRegistration> {
  const registered = await navigator.serviceWorker.getRegistration()
  if (!registered) await navigator.serviceWorker.register('/app/worker.js')
  return navigator.serviceWorker.ready
}
