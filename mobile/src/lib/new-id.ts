// The package's entry would add MD5 and SHA-1 to a patron's first download.
import { v4 } from 'react-native-uuid/dist/v4'

/** An id for something that the app is about to create. It is guessable, so never a secret. */
export const newId = (): string => v4()
