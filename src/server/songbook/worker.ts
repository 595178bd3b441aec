// What a worker thread does for songbooks. Every import here is loaded again at each thread's start.
import { packSongs } from '@domain/search/pack'
import { serveTasks } from '../common/threads'

const TASKS = {
  packSongs,
}

export type Tasks = typeof TASKS

serveTasks(TASKS)
