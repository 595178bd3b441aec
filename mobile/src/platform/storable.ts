// A phone's storage takes only text, so values that hold an Int32Array are written as JSON.
import { inChunks, NUMBER_STEPS, type Job } from '@domain/job'

/** An Int32Array is written as `{"int32": [1, 2]}`. */
const INT32 = 'int32'

const hasFields = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** For `storage.setItem`. An Int32Array may be in an object at any depth, but not in an array. */
export function* toStorable(value: unknown): Job<string> {
  const pieces: string[] = []
  if (value instanceof Int32Array) {
    yield* inChunks(value.length, NUMBER_STEPS, (from, to) => {
      pieces.push(value.subarray(from, to).join())
    })
    return `{"${INT32}":[${pieces.join()}]}`
  }
  if (!hasFields(value)) return JSON.stringify(value)
  for (const [name, field] of Object.entries(value)) {
    if (field !== undefined) pieces.push(`"${name}":${yield* toStorable(field)}`)
  }
  return `{${pieces.join()}}`
}

/** A reviver would be called for every number. */
function withInt32Arrays(value: unknown): unknown {
  if (!hasFields(value)) return value
  if (INT32 in value) return new Int32Array(value[INT32] as number[])
  for (const name of Object.keys(value)) value[name] = withInt32Arrays(value[name])
  return value
}

export const fromStorable = <Value>(stored: string): Value =>
  withInt32Arrays(JSON.parse(stored)) as Value
