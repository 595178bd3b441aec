import type { FileContents } from '@domain/csv/file-text'

export interface PickedFile {
  name: string
  /** In bytes. It is known before the file is read, so that a video can be turned away. */
  size: number
  read(): Promise<FileContents>
}
