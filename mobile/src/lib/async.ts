export const pause = (ms: number): Promise<void> => new Promise(done => setTimeout(done, ms))

export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Runs tasks one at a time: each starts once the one before it has ended, well or badly. */
export function createSerialRunner(): SerialRunner {
  let previous: Promise<void> = Promise.resolve()
  const forget = (): void => undefined
  return task => {
    const done = previous.then(task)
    previous = done.then(forget, forget)
    return done
  }
}
