import { NUMBER_STEPS } from '../job'

/** `JSON.stringify` a piece at a time, for an object of strings and very long lists. */
export function* jsonPieces(fields: object): Generator<string> {
  let opening = '{'
  for (const [name, value] of Object.entries(fields)) {
    yield `${opening}${JSON.stringify(name)}:`
    opening = ','
    if (typeof value === 'string') {
      yield JSON.stringify(value)
      continue
    }
    yield '['
    for (let from = 0; from < value.length; from += NUMBER_STEPS) {
      const items = JSON.stringify(Array.from(value.slice(from, from + NUMBER_STEPS))).slice(1, -1)
      yield from === 0 ? items : `,${items}`
    }
    yield ']'
  }
  yield '}'
}
