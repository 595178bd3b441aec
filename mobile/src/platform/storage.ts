import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs'
import { createSerialRunner } from '@app/lib/async'
import { readText, writeText } from './file-bytes'

const FOLDER = `${DocumentDirectoryPath}/store`
const pathOf = (key: string): string => `${FOLDER}/${encodeURIComponent(key)}`

/** Calls take turns, so that writes land in order and a read never meets a file being replaced. */
const runSerially = createSerialRunner()

async function removeFile(path: string): Promise<void> {
  if (await exists(path)) await unlink(path)
}

/** Text by key, kept across restarts. It is not for secrets. */
export const storage = {
  getItem: (key: string): Promise<string | null> =>
    runSerially(async () => ((await exists(pathOf(key))) ? readText(pathOf(key)) : null)),

  setItem: (key: string, value: string): Promise<void> =>
    runSerially(async () => {
      // Moved into place whole, so that a killed app leaves no half-written value.
      const draft = `${FOLDER}.draft`
      await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true })
      await writeText(draft, value)
      await removeFile(pathOf(key))
      await moveFile(draft, pathOf(key))
    }),

  removeItem: (key: string): Promise<void> => runSerially(() => removeFile(pathOf(key))),

  keys: (): Promise<string[]> =>
    runSerially(async () =>
      (await exists(FOLDER)) ? (await readdir(FOLDER)).map(decodeURIComponent) : [],
    ),
}
