export const pause = (ms: number): Promise<void> => new Promise(done => setTimeout(done, ms))

export type SerialRunner = <Result>(call: () => Promise<Result>) => Promise<Result>

/** A line of calls: each starts once the one before it has ended, well or badly. */
export function createSerialRunner(): SerialRunner {
  let previous: Promise<void> = Promise.resolve()
  const forget = (): void => undefined
  return call => {
    const done = previous.then(call)
    previous = done.then(forget, forget)
    return done
  }
}
