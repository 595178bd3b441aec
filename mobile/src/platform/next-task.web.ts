/** A browser delays a chain of timers by 4 ms each, and by a second in a hidden tab. */
export const nextTask = (): Promise<void> =>
  new Promise(resume => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = () => resume(port1.close())
    port2.postMessage(null)
  })
