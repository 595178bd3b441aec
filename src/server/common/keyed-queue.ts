import fastq, { type queueAsPromised } from 'fastq'

type Task = () => Promise<unknown>

/** Runs tasks that share a key a few at a time, in order. Those of other keys never wait for them. */
export class KeyedQueue {
  private readonly queues = new Map<string, queueAsPromised<Task>>()

  constructor(private readonly atOnce: number) {}

  has(key: string): boolean {
    return this.queues.has(key)
  }

  run<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    let queue = this.queues.get(key)
    if (!queue) {
      queue = fastq.promise((next: Task) => next(), this.atOnce)
      queue.drain = () => this.queues.delete(key)
      this.queues.set(key, queue)
    }
    return queue.push(task)
  }
}
