import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain'

const SERVICE = 'app.karaokerequest'

const serviceFor = (name?: string): string => (name ? `${SERVICE}.${name}` : SERVICE)

/** Holds the app's secrets by name. The one without a name is who is signed in, and where. */
export const keychain = {
  async read(name?: string): Promise<string | null> {
    const entry = await getGenericPassword({ service: serviceFor(name) })
    return entry ? entry.password : null
  },
  async write(secret: string, name?: string): Promise<void> {
    await setGenericPassword('account', secret, {
      service: serviceFor(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },
  /** Nothing but this app writes to it. */
  watch:
    (_onChange: () => void): (() => void) =>
    () =>
      undefined,
}

/** The keychain lasts, so the app takes no cookies. */
export const USES_COOKIES: boolean = false
