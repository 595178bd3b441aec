import uuid from 'react-native-uuid'

/** An id for something that the app is about to create. It is guessable, so never a secret. */
export const newId = (): string => uuid.v4()
