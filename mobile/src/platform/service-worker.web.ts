import { appFile } from './server-address.web'

/** Browsers give a service worker only to HTTPS and to localhost. */
export const HAS_WORKER: boolean = 'serviceWorker' in navigator

/** Chrome on Android shows notifications only through the worker. */
export async function readyWorker(): Promise<ServiceWorkerRegistration> {
  const registered = await navigator.serviceWorker.getRegistration()
  // Under a sub-path, the site may have a worker of its own.
  if (registered?.scope !== location.origin + appFile('')) {
    await navigator.serviceWorker.register(appFile('worker.js'))
  }
  return navigator.serviceWorker.ready
}
