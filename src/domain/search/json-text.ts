import { inStretches, NUMBER_STEPS, type Job } from './job'

/** `JSON.stringify` for an object whose fields may be very long lists. */
export function* toJsonText(fields: object): Job<string> {
  const pieces: string[] = []
  for (const [name, value] of Object.entries(fields)) {
    pieces.push(`${pieces.length === 0 ? '{' : ','}${JSON.stringify(name)}:`)
    if (typeof value !== 'object') {
      pieces.push(JSON.stringify(value))
      continue
    }
    pieces.push('[')
    yield* inStretches(value.length, NUMBER_STEPS, (from, to) => {
      const items = JSON.stringify(Array.from(value.slice(from, to))).slice(1, -1)
      pieces.push(from === 0 ? items : `,${items}`)
    })
    pieces.push(']')
  }
  pieces.push('}')
  return pieces.join('')
}
