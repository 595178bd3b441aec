import fastq from 'fastq'

export type InLane = <Result>(accountId: string, work: () => Promise<Result>) => Promise<Result>

/** Gives each account a lane that runs `atOnce` pieces of its work. The rest wait behind those. */
export function createLanes(atOnce: number): InLane {
  const lanes = new Map<string, fastq.queueAsPromised<() => Promise<unknown>>>()
  return async <Result>(accountId: string, work: () => Promise<Result>) => {
    const lane = lanes.get(accountId) ?? fastq.promise(queued => queued(), atOnce)
    lanes.set(accountId, lane)
    try {
      return (await lane.push(work)) as Result
    } finally {
      if (lane.idle() && lanes.get(accountId) === lane) lanes.delete(accountId)
    }
  }
}
