// Runs pure functions on other threads, so that long work holds up no call.
import { on, once } from 'node:events'
import { parentPort, Worker } from 'node:worker_threads'
import { SECOND } from '@domain/time'

/** More input, which a task can start on while the rest is still being read. */
export type Parts = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

/** Each takes and gives plain data. */
type Tasks = Record<string, (input: never, parts: Parts) => unknown>

export type RunTask<All extends Tasks> = <Name extends keyof All>(
  name: Name,
  input: Parameters<All[Name]>[0],
  parts?: Parts,
) => Promise<Awaited<ReturnType<All[Name]>>>

/** Long enough for an import's next part. Then the thread ends, and gives its memory back. */
const IDLE_TIME = 3 * SECOND
/** Node's default would let each thread's short-lived objects take 48 MB. */
const resourceLimits = { maxYoungGenerationSizeMb: 12 }

/** Those of the typed arrays in a value's fields that have their memory to themselves. */
function buffersIn(value: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(value)) {
    return value.byteLength === value.buffer.byteLength ? [value.buffer as ArrayBuffer] : []
  }
  if (typeof value !== 'object' || value === null) return []
  // A list may be very long, and its first item tells what it holds.
  if (Array.isArray(value) && !ArrayBuffer.isView(value[0])) return []
  return [...new Set(Object.values(value).flatMap(buffersIn))]
}

function startThread(entry: URL): Worker {
  if (!import.meta.url.endsWith('.ts')) return new Worker(entry, { resourceLimits })
  // The tests and the demo run from source, and a thread does not inherit their loader.
  const load = `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(entry)})))`
  return new Worker(load, { eval: true, resourceLimits })
}

/** A null follows the last part. */
async function send(thread: Worker, task: object, parts: Parts): Promise<void> {
  try {
    thread.postMessage(task, buffersIn(task))
    for await (const part of parts) thread.postMessage(part, buffersIn(part))
    thread.postMessage(null)
  } catch (error) {
    void thread.terminate()
    throw error
  }
}

/**
 * `entry` is a module that calls `serveTasks`. A task gets a thread to itself, so its caller bounds
 * how many run at once. Typed arrays are moved, not copied, which leaves the sender's empty.
 */
export function threadsOf<All extends Tasks>(entry: URL): RunTask<All> {
  const idle: { thread: Worker; timer: NodeJS.Timeout }[] = []

  return async (name, input, parts = []) => {
    const warm = idle.pop()
    clearTimeout(warm?.timer)
    const thread = warm?.thread ?? startThread(entry)
    // A task that throws or runs out of memory ends its thread, and this rejects.
    const replied = once(thread, 'message')
    // A call that waits keeps the server running by itself. Nothing else should delay its stop.
    thread.unref()
    const [[result]] = await Promise.all([replied, send(thread, { name, input }, parts)])
    const timer = setTimeout(() => void idle.shift()!.thread.terminate(), IDLE_TIME).unref()
    idle.push({ thread, timer })
    return result
  }
}

export async function serveTasks(tasks: Tasks): Promise<never> {
  const port = parentPort!
  const messages = on(port, 'message')
  const receive = async <Message>(): Promise<Message> => (await messages.next()).value[0]
  for (;;) {
    const { name, input } = await receive<{ name: string; input: never }>()
    let part: Uint8Array | null | undefined
    async function* parts(): AsyncGenerator<Uint8Array> {
      while ((part = await receive<Uint8Array | null>())) yield part
    }
    const result = await tasks[name](input, parts())
    // The task may have given up before its last part.
    while (part !== null) part = await receive<Uint8Array | null>()
    port.postMessage(result, buffersIn(result))
  }
}
