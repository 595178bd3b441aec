import { hash } from 'node:crypto'

const LARGEST = 2 ** 31 - 1

/**
 * OpenKJ reads only 32-bit ids, and takes 0 for none. They are hashed and not counted, so that one
 * which it kept through a restored backup, or from another server, names nothing else.
 */
export const numberFor = (text: string): number =>
  (hash('sha256', text, 'buffer').readUInt32BE() % LARGEST) + 1
