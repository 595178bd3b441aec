import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs'

const FOLDER = `${DocumentDirectoryPath}/store`
const pathOf = (key: string): string => `${FOLDER}/${encodeURIComponent(key)}`

let lastChange: Promise<unknown> = Promise.resolve()

/** Changes take turns, so that two writes of one key cannot land in the wrong order. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change)
  lastChange = done.catch(() => undefined)
  return done
}

async function removeFile(path: string): Promise<void> {
  if (await exists(path)) await unlink(path)
}

/** Text by key, kept across restarts. It is not for secrets. */
export const storage = {
  getItem: async (key: string): Promise<string | null> =>
    (await exists(pathOf(key))) ? readFile(pathOf(key)) : null,

  setItem: (key: string, value: string): Promise<void> =>
    inTurn(async () => {
      // Moved into place whole, so that a killed app leaves no half-written value.
      const draft = `${FOLDER}.draft`
      await mkdir(FOLDER)
      await writeFile(draft, value)
      await removeFile(pathOf(key))
      await moveFile(draft, pathOf(key))
    }),

  removeItem: (key: string): Promise<void> => inTurn(() => removeFile(pathOf(key))),

  keys: async (): Promise<string[]> =>
    (await exists(FOLDER)) ? (await readdir(FOLDER)).map(decodeURIComponent) : [],
}
