// What a worker thread does for songbooks. Every import here is loaded again at each thread's start.
import { serveTasks } from '../common/threads'
import { gzipBook, gzipToBrotli, indexBook } from './book-tasks'

const TASKS = {
  indexBook,
  gzipBook,
  gzipToBrotli,
}

export type Tasks = typeof TASKS

await serveTasks(TASKS)
