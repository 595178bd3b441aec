export type InTurn = <Result>(call: () => Promise<Result>) => Promise<Result>

/** A line of calls: each starts once the one before it has ended, well or badly. */
export function takeTurns(): InTurn {
  let lastTurn: Promise<void> = Promise.resolve()
  const forget = (): void => undefined
  return call => {
    const done = lastTurn.then(call)
    lastTurn = done.then(forget, forget)
    return done
  }
}
