export interface PickedFile {
  name: string
  /** In bytes. It is known before the file is read, so that a video can be turned away. */
  size: number
  /** Throws a `FileProblem` for anything but UTF-8 text. */
  readText(): Promise<string>
}
