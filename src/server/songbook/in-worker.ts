import { threadsOf } from '../common/threads'
import type { Tasks } from './worker'

/** The build puts worker.js beside every other file of the server. */
export const inWorker = threadsOf<Tasks>(new URL('./worker.js', import.meta.url))
