import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain'

const service = 'app.karaokerequest'

/** Holds the one secret that the app has: who is signed in, and where. */
export const keychain = {
  async read(): Promise<string | null> {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : null
  },
  async write(secret: string): Promise<void> {
    await setGenericPassword('account', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },
  /** Nothing but this app writes to it. */
  watch:
    (_onChange: () => void): (() => void) =>
    () =>
      undefined,
}
